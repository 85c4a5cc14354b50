import type { ActionParams } from '../../actions/fieldTypes';
import type { ActionType } from '../../actions/registry';
import type { ActionContext } from '../../actions/types';
import type { ButtonIndex } from '../../model/missingButtons';
import type { Findings } from './Findings';
import type { SourceAction, SourceBackup, SourceGroup } from './sourceFormat';

/** What the conversion of every key map in a file reads. */
export type FileScope = {
  backup: SourceBackup;
  groups: ReadonlyMap<string, SourceGroup>;
  buttons: ButtonIndex;
  phone: ActionContext;
};

export type KeyMapScope = FileScope & { findings: Findings };

/** The nearest Knurl action to a source action. `params` are not yet validated. */
export type ActionConversion = {
  type: ActionType;
  params?: ActionParams;
  /** See `Findings.addDifference`. */
  difference?: string;
  /** See `Findings.addChange`. */
  change?: string;
};

/** `missingFeature` completes the sentence "Knurl can't …". */
export type UnsupportedAction = { missingFeature: string };

export type ActionConverter = (
  source: SourceAction,
  phone: ActionContext,
) => ActionConversion | UnsupportedAction;

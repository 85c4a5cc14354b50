import type { ActionContext } from '../actions/types';
import { formatList } from '../common/format';
import { getConstraintDefinition } from '../constraints/registry';
import { createIdeaCompanions } from '../ideas/createFromIdea';
import { clearUndetectableReleases } from '../macros/undetectableRelease';
import { findFirstActionError } from '../model/action';
import type { AppData } from '../model/appData';
import { getNextUid } from '../model/factories';
import { keyMapSchema, quoteKeyMapTitle, type KeyMap } from '../model/keyMap';
import { indexButtons } from '../model/missingButtons';
import { findRunCycle } from '../model/references';
import { createTimestamp } from '../model/timestamp';
import { findUnusableReason } from '../model/unusableKeyMaps';
import type { EditorTab } from '../problems/problem';
import { findFirstConstraintError } from './constraintForm';

export type SaveError = { tab: EditorTab; message: string };

/** Says why Save is disabled, or returns `undefined` if it is enabled. */
export function describeMissingParts({ trigger, actions }: KeyMap): string | undefined {
  const missingParts = [
    ...(trigger.keys.length === 0 ? ['a key'] : []),
    ...(actions.length === 0 ? ['an action'] : []),
  ];
  return missingParts.length > 0 ? `To save, add ${formatList(missingParts)}.` : undefined;
}

function findActionError({ actions }: KeyMap, context: ActionContext): SaveError | undefined {
  const error = findFirstActionError(actions, context);
  if (!error) return undefined;
  return { tab: 'actions', message: `Action ${error.index + 1}, ${error.label}: ${error.message}` };
}

function findCycleError(draft: KeyMap, keyMaps: readonly KeyMap[]): SaveError | undefined {
  const cycle = findRunCycle(draft, keyMaps);
  if (!cycle) return undefined;
  const otherTitles = cycle.slice(1).map(quoteKeyMapTitle);
  const route = otherTitles.length > 0 ? `, through ${formatList(otherTitles)}` : '';
  return { tab: 'actions', message: `This key map would run itself without end${route}.` };
}

function findConstraintError({ constraints }: KeyMap): SaveError | undefined {
  for (const rule of constraints) {
    const error = findFirstConstraintError(rule);
    if (error) {
      return {
        tab: 'constraints',
        message: `${getConstraintDefinition(rule.type).label}: ${error}`,
      };
    }
  }
  return undefined;
}

export function findSaveError(
  draft: KeyMap,
  keyMaps: readonly KeyMap[],
  context: ActionContext,
): SaveError | undefined {
  return (
    findActionError(draft, context) ?? findCycleError(draft, keyMaps) ?? findConstraintError(draft)
  );
}

/**
 * The stored switch is used because a macro may have changed it during the edit. A key map that was
 * off only because it could not work is switched on once it can.
 */
function isEnabledAfterSave(stored: KeyMap, edited: KeyMap, { layouts }: AppData): boolean {
  const buttons = indexButtons(layouts);
  if (findUnusableReason(edited, buttons)) return false;
  return stored.enabled || findUnusableReason(stored, buttons) !== undefined;
}

/** Requires a draft with no missing part and no save error. `ideaId` is the idea it came from. */
export function storeDraft(
  data: AppData,
  draft: KeyMap,
  context: ActionContext,
  ideaId?: string,
): AppData {
  const edited = {
    ...clearUndetectableReleases(keyMapSchema.parse(draft), context),
    updatedAt: createTimestamp(),
  };
  const stored = data.keyMaps.find(({ id }) => id === draft.id);
  if (stored) {
    const updated = {
      ...edited,
      uid: stored.uid,
      enabled: isEnabledAfterSave(stored, edited, data),
    };
    return {
      ...data,
      keyMaps: data.keyMaps.map((keyMap) => (keyMap === stored ? updated : keyMap)),
    };
  }
  const created = { ...edited, uid: getNextUid(data.keyMaps) };
  const companions = createIdeaCompanions(ideaId, created, data.settings, context.screen);
  return { ...data, keyMaps: [...data.keyMaps, created, ...companions] };
}

import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import type { Action } from '../model/action';

/**
 * Returns the summary to show after the action's label outside the editor, or an empty string if
 * it adds nothing. Text and sent keys may be a password, so their params are left out.
 */
export function summarizePublicParams({ type, params }: Action, names: NameLookup): string {
  const { label, fields, summarize } = getActionDefinition(type);
  const isPrivate = fields.some(({ kind }) => kind === 'text' || kind === 'keyCode');
  if (isPrivate) return '';
  const summary = summarize(params, names);
  const isRedundant = label.toLowerCase().endsWith(summary.toLowerCase());
  return isRedundant ? '' : summary;
}

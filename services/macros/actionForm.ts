import type { ActionField, ActionParams } from '../actions/fieldTypes';
import { getActionDefinition } from '../actions/registry';
import type { ActionContext, ActionDefinition, ParamError } from '../actions/types';
import { formatList } from '../common/format';
import type { Action } from '../model/action';
import { quoteKeyMapTitle, type KeyMap } from '../model/keyMap';
import { findRunCycle } from '../model/references';
import { findInputLabel } from './fieldLabels';

export function getVisibleFields(
  { fields }: ActionDefinition,
  params: ActionParams,
): ActionField[] {
  return fields.filter((field) => field.isVisible?.(params) ?? true);
}

/** Resets hidden fields, so that a value which the user cannot see never blocks the form. */
export function resetHiddenParams(
  definition: ActionDefinition,
  params: ActionParams,
): ActionParams {
  const visibleFields = getVisibleFields(definition, params);
  const hiddenEntries = definition.fields
    .filter((field) => !visibleFields.includes(field))
    .map(({ name }) => [name, definition.initialParams[name]]);
  return { ...params, ...Object.fromEntries(hiddenEntries) };
}

function findCycleErrors(action: Action, draft: KeyMap, keyMaps: readonly KeyMap[]): ParamError[] {
  const cycle = findRunCycle({ ...draft, actions: [action] }, keyMaps);
  if (!cycle) return [];
  const names = [...cycle.slice(1).map(quoteKeyMapTitle), 'this key map'];
  const message = `This would never end: it runs ${names.join(', which runs ')}`;
  return [{ path: ['keyMapIds'], message }];
}

/** Validates `action` as a part of `draft`. `keyMaps` are the stored key maps. */
export function findActionErrors(
  action: Action,
  draft: KeyMap,
  keyMaps: readonly KeyMap[],
  context: ActionContext,
): ParamError[] {
  const errors = getActionDefinition(action.type).validate(action.params, context);
  const canCycle = errors.length === 0 && action.type === 'RUN_KEYMAP';
  return canCycle ? findCycleErrors(action, draft, keyMaps) : errors;
}

/** Names the inputs that have errors, because a long form may have scrolled them out of view. */
export function summarizeErrors(
  fields: readonly ActionField[],
  errors: readonly ParamError[],
  params: ActionParams,
): string | undefined {
  const labels = fields.flatMap((field) =>
    errors.flatMap(({ path }) => findInputLabel(field, path, params) ?? []),
  );
  const quotedLabels = [...new Set(labels)].map((label) => `“${label}”`);
  return labels.length > 0 ? `Check ${formatList(quotedLabels)}.` : errors[0]?.message;
}

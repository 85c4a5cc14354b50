import { getActionDefinition, isActionSupported } from '../actions/registry';
import type { ConstraintRule } from '../constraints/schema';
import type { Action } from '../model/action';
import {
  getParamValues,
  getReferencedKeyMapIds,
  getReferencedLayoutIds,
} from '../model/references';
import { findConstraintProblems } from './constraintProblems';
import { findAccessProblems, findAppProblems, type Problem, type ProblemContext } from './problem';

const EDIT_ACTIONS = { type: 'EDIT', tab: 'actions' } as const;

function findReferenceProblems(action: Action, context: ProblemContext): Problem[] {
  const references = [
    { noun: 'key map', ids: getReferencedKeyMapIds(action), existingIds: context.keyMapIds },
    { noun: 'layout', ids: getReferencedLayoutIds(action), existingIds: context.layoutIds },
  ];
  return references
    .filter(({ ids, existingIds }) => ids.some((id) => !existingIds.has(id)))
    .map(({ noun }) => ({
      kind: 'DANGLING_REFERENCE',
      label: `Missing ${noun}`,
      message: `${getActionDefinition(action.type).label} uses a ${noun} that was deleted.`,
      fix: EDIT_ACTIONS,
    }));
}

function findKeyboardProblems(action: Action, { phone }: ProblemContext): Problem[] {
  if (phone.keyImitation.otherKeys !== 'NOWHERE') return [];
  const definition = getActionDefinition(action.type);
  const call = definition.run(action.params, phone);
  if (call.call !== 'keyEvent' || phone.keyImitation.keyCodes.includes(call.keyCode)) return [];
  return [
    {
      kind: 'INPUT_NOT_SET_UP',
      label: 'Keyboard not set up',
      message: `${definition.label} needs Knurl's keyboard on this phone.`,
      fix: { type: 'SET_UP_INPUT', topic: 'keyboard' },
    },
  ];
}

/** Accepts an action with incomplete params, as a draft may hold. */
export function findActionProblems(action: Action, context: ProblemContext): Problem[] {
  const definition = getActionDefinition(action.type);
  if (!isActionSupported(action.type, context.phone.apiLevel)) {
    const message = `${definition.label} doesn't work on this version of Android.`;
    return [{ kind: 'UNSUPPORTED', label: 'Not on this phone', message, fix: EDIT_ACTIONS }];
  }
  const [paramError] = definition.validate(action.params, context.phone);
  if (paramError) {
    const message = `${definition.label}: ${paramError.message}`;
    return [{ kind: 'INVALID_PARAMS', label: 'Check action', message, fix: EDIT_ACTIONS }];
  }
  return [
    ...findReferenceProblems(action, context),
    ...findAppProblems(getParamValues<string>(action, ['app']), 'actions', context),
    ...findAccessProblems(definition.getAccesses(action.params), definition.label, context),
    ...findKeyboardProblems(action, context),
    ...getParamValues<ConstraintRule>(action, ['constraint']).flatMap((rule) =>
      findConstraintProblems(rule, 'actions', context),
    ),
  ];
}

import { getActionDefinition, type ActionType } from '../actions/registry';
import type { ActionContext } from '../actions/types';
import { capitalizeFirstLetter, formatList } from '../common/format';
import type { Orientation } from '../constraints/types';
import { getPointOrientation } from '../macros/pointOrientation';
import type { Action } from '../model/action';
import type { KeyMap } from '../model/keyMap';
import type { Problem } from './problem';

const ROTATING_TYPES: readonly ActionType[] = [
  'ROTATION_SET',
  'AUTO_ROTATE',
  'RUN_KEYMAP',
  'HOME',
  'BACK',
  'RECENTS',
];

/** `subject` names the constraint or the action that needs `orientation`. */
type Requirement = { subject: string; orientation: Orientation };

/** Whether `action` turns the screen, or can bring up an app that has its own orientation. */
function canRotateScreen({ type, params }: Action, context: ActionContext): boolean {
  if (ROTATING_TYPES.includes(type)) return true;
  const definition = getActionDefinition(type);
  if (!definition.parseParams(params).success) return false;
  return ['launchApp', 'intent'].includes(definition.run(params, context).call);
}

function findConstraintRequirement({
  constraints,
  constraintMode,
}: KeyMap): Requirement | undefined {
  if (constraintMode === 'OR' && constraints.length > 1) return undefined;
  const orientation = constraints.find(({ type }) => type === 'ORIENTATION')?.orientation;
  return orientation && { subject: 'a constraint', orientation };
}

function createConflict(...requirements: [Requirement, Requirement]): Problem {
  const needs = requirements.map(
    ({ subject, orientation }) => `${subject} needs ${orientation.toLowerCase()}`,
  );
  return {
    kind: 'CONTRADICTION',
    label: 'Portrait and landscape',
    message: `${capitalizeFirstLetter(formatList(needs))}, so a touch fails unless the screen turns in between.`,
    fix: { type: 'EDIT', tab: 'actions' },
  };
}

/** Reports the first action whose points need another orientation than the screen has by then. */
export function findOrientationProblems(keyMap: KeyMap, context: ActionContext): Problem[] {
  let requirement = findConstraintRequirement(keyMap);
  for (const [index, action] of keyMap.actions.entries()) {
    if (requirement && canRotateScreen(action, context)) requirement = undefined;
    const orientation = getPointOrientation(action);
    if (!orientation) continue;
    const ownRequirement = { subject: `action ${index + 1}`, orientation };
    if (requirement && requirement.orientation !== orientation) {
      return [createConflict(requirement, ownRequirement)];
    }
    requirement = ownRequirement;
  }
  return [];
}

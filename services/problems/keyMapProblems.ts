import type { KeyMap } from '../model/keyMap';
import { findActionProblems } from './actionProblems';
import { findConstraintProblems } from './constraintProblems';
import { findContradictionProblems } from './contradictionProblems';
import { findHoldProblems, findLoopHoldProblems } from './holdProblems';
import { findOrientationProblems } from './orientationProblems';
import type { Problem, ProblemContext } from './problem';
import { findTriggerProblems } from './triggerProblems';

/** Returns each distinct reason why a key map can't work: trigger, constraints, then actions. */
export function findKeyMapProblems(keyMap: KeyMap, context: ProblemContext): Problem[] {
  const problems = [
    ...findTriggerProblems(keyMap.trigger, context),
    ...findContradictionProblems(keyMap),
    ...keyMap.constraints.flatMap((rule) => findConstraintProblems(rule, 'constraints', context)),
    ...keyMap.actions.flatMap((action) => findActionProblems(action, context)),
    ...keyMap.actions.flatMap((action) => findHoldProblems(action, keyMap.trigger, context.phone)),
    ...findLoopHoldProblems(keyMap, context.phone),
    ...findOrientationProblems(keyMap, context.phone),
  ];
  return [...new Map(problems.map((problem) => [problem.message, problem])).values()];
}

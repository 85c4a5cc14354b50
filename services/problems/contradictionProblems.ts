import { compileConstraint } from '../constraints/compileConstraint';
import type { Constraint } from '../constraints/schema';
import { canTimesHoldTogether } from '../constraints/timeRange';
import type { KeyMap } from '../model/keyMap';
import { hasContradictoryConstraints } from '../triggers/competingKeyMaps';
import type { Problem } from './problem';

const CONTRADICTORY_CONSTRAINTS: Problem = {
  kind: 'CONTRADICTION',
  label: 'Never runs',
  message: "This key map's constraints can't all hold at once, so it never runs.",
  fix: { type: 'EDIT', tab: 'constraints' },
};

/**
 * A backup can hold any number of constraints, so each is compared with two earlier ones only: the
 * last with the same fact and value, and the last with the same fact that is not negated.
 */
function hasContradictoryPair(constraints: readonly Constraint[]): boolean {
  const lastByValue = new Map<string, Constraint>();
  const lastPositiveByFact = new Map<string, Constraint>();
  for (const constraint of constraints) {
    const { fact, value, isNegated } = compileConstraint(constraint);
    const valueKey = `${fact}:${value ?? ''}`;
    const candidates = [constraint, lastByValue.get(valueKey), lastPositiveByFact.get(fact)];
    const related = candidates.filter((candidate) => candidate !== undefined);
    if (hasContradictoryConstraints({ constraints: related, constraintMode: 'AND' })) return true;
    lastByValue.set(valueKey, constraint);
    if (!isNegated) lastPositiveByFact.set(fact, constraint);
  }
  return false;
}

/** Whether an app must play media while no app may. */
function hasMediaContradiction(constraints: readonly Constraint[]): boolean {
  return (
    constraints.some(({ type }) => type === 'MEDIA_PLAYING') &&
    constraints.some(({ type, packageName }) => type === 'MEDIA_NOT_PLAYING' && !packageName)
  );
}

export function findContradictionProblems({
  constraints,
  constraintMode,
}: Pick<KeyMap, 'constraints' | 'constraintMode'>): Problem[] {
  if (constraintMode === 'OR' || constraints.length < 2) return [];
  const isContradictory =
    hasContradictoryPair(constraints) ||
    hasMediaContradiction(constraints) ||
    !canTimesHoldTogether(constraints.map(compileConstraint));
  return isContradictory ? [CONTRADICTORY_CONSTRAINTS] : [];
}

import { WEEKDAYS } from '../common/schema';
import { compileConstraint } from './compileConstraint';
import type { ConstraintRule } from './schema';

/** Returns a string that is equal for rules that test the same condition. */
export function getConstraintIdentity(rule: ConstraintRule): string {
  const weekdays = rule.weekdays && WEEKDAYS.filter((day) => rule.weekdays?.includes(day));
  return JSON.stringify(compileConstraint({ ...rule, weekdays }));
}

export function includesConstraint(
  rules: readonly ConstraintRule[],
  rule: ConstraintRule,
): boolean {
  return rules.map(getConstraintIdentity).includes(getConstraintIdentity(rule));
}

import { getConstraintDefinition } from './registry';
import type { ConstraintRule } from './schema';
import { compileTimeRange } from './timeRange';
import type { Condition } from './types';

export function compileConstraint(rule: ConstraintRule): Condition {
  const { fact, isNegated, valueField } = getConstraintDefinition(rule.type);
  return {
    fact,
    isNegated,
    value: valueField && rule[valueField],
    timeRange: compileTimeRange(rule),
  };
}

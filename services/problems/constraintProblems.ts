import { compileConstraint } from '../constraints/compileConstraint';
import { getConstraintDefinition } from '../constraints/registry';
import type { ConstraintRule } from '../constraints/schema';
import {
  findAccessProblems,
  findAppProblems,
  type EditorTab,
  type Problem,
  type ProblemContext,
} from './problem';

export function findConstraintProblems(
  rule: ConstraintRule,
  tab: EditorTab,
  context: ProblemContext,
): Problem[] {
  const { access, label } = getConstraintDefinition(rule.type);
  // A negated constraint holds for an app that is not installed.
  const requiredPackages =
    rule.packageName && !compileConstraint(rule).isNegated ? [rule.packageName] : [];
  return [
    ...findAccessProblems(access ? [access] : [], label, context),
    ...findAppProblems(requiredPackages, tab, context),
  ];
}

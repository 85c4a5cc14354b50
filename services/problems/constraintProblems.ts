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

function findLayerProblems(
  { type, layer }: ConstraintRule,
  tab: EditorTab,
  { switchableLayers }: ProblemContext,
): Problem[] {
  if (type !== 'LAYER_ACTIVE' || !layer || switchableLayers.has(layer)) return [];
  return [
    {
      kind: 'DANGLING_REFERENCE',
      label: 'Layer never on',
      message: `Nothing turns on the layer “${layer}” yet. Give another key map the Switch layer action.`,
      fix: { type: 'EDIT', tab },
    },
  ];
}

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
    ...findLayerProblems(rule, tab, context),
  ];
}

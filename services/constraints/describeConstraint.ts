import { capitalizeFirstLetter, formatList } from '../common/format';
import { getConstraintDefinition } from './registry';
import type { ConstraintRule } from './schema';
import type { GetAppName } from './types';

function resolveAppName(rule: ConstraintRule, getAppName: GetAppName) {
  return { ...rule, appName: rule.packageName && getAppName(rule.packageName) };
}

/** Returns a fragment such as "in Reader". */
export function describeConstraint(rule: ConstraintRule, getAppName: GetAppName): string {
  return getConstraintDefinition(rule.type).getPhrase(resolveAppName(rule, getAppName));
}

/** Returns "Always", or a line such as "In Reader and landscape". */
export function summarizeConstraints(
  rules: readonly ConstraintRule[],
  mode: 'AND' | 'OR',
  getAppName: GetAppName,
): string {
  if (rules.length === 0) return 'Always';
  const phrases = rules.map((rule) => describeConstraint(rule, getAppName));
  return capitalizeFirstLetter(formatList(phrases, mode === 'AND' ? 'and' : 'or'));
}

/** Returns a sentence such as "Reader was not in the foreground." */
export function explainConstraintFailure(rule: ConstraintRule, getAppName: GetAppName): string {
  const definition = getConstraintDefinition(rule.type);
  return `${definition.getFailureStatement(resolveAppName(rule, getAppName))}.`;
}

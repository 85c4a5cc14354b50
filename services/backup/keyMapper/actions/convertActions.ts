import { getActionDefinition, isActionSupported } from '../../../actions/registry';
import type { Action } from '../../../model/action';
import { createAction } from '../../../model/factories';
import { LIMITS } from '../../../model/limits';
import { DEFAULT_SETTINGS } from '../../../model/settings';
import type { KeyMapScope } from '../conversion';
import type { SourceAction } from '../sourceFormat';
import { readTiming } from '../timings';
import { findNearestAction } from './actionTable';
import { applyHoldDown, applyMultiplier, convertRepeat } from './convertOptions';

/** Rule 17. */
const MAX_SIMULTANEOUS_REPEATS = 20;

function convertTypeAndParams(
  source: SourceAction,
  { phone, findings }: KeyMapScope,
): Pick<Action, 'type' | 'params'> | undefined {
  const conversion = findNearestAction(source, phone);
  if ('missingFeature' in conversion) {
    findings.addDifference(
      `Knurl can't ${conversion.missingFeature}, so that action was left out.`,
    );
    return undefined;
  }
  const { type, params = {}, difference, change } = conversion;
  const definition = getActionDefinition(type);
  const result = definition.parseParams(params);
  if (!result.success) {
    const paramName = result.error.issues[0]?.path.join('.');
    findings.addDifference(
      `“${definition.label}” was left out, because Knurl can't use its value for “${paramName}”.`,
    );
    return undefined;
  }

  if (difference) findings.addDifference(difference);
  if (change) findings.addChange(change);
  if (!isActionSupported(type, phone.apiLevel)) {
    findings.addDifference(`“${definition.label}” doesn't work on this version of Android.`);
  }
  const [error] = definition.validate(result.data, phone);
  if (error) findings.addDifference(`${definition.label}: ${error.message}.`);
  return { type, params: result.data };
}

function convertAction(source: SourceAction, scope: KeyMapScope): Action[] {
  const typeAndParams = convertTypeAndParams(source, scope);
  const delayAfterMs = readTiming('delayAfterMs', source.extras, scope);
  if (!typeAndParams) {
    // The remaining actions keep their timing.
    return delayAfterMs > 0 ? [createAction('WAIT', { ms: delayAfterMs }, DEFAULT_SETTINGS)] : [];
  }
  const action = {
    id: source.uid,
    ...typeAndParams,
    delayAfterMs,
    ...convertRepeat(source, scope),
    holdDown: false,
  };
  return applyMultiplier(applyHoldDown(action, source, scope.findings), source, scope.findings);
}

/** Returns at least one action, so that a key map keeps its trigger even if no action converts. */
export function convertActions(sources: SourceAction[], scope: KeyMapScope): Action[] {
  const { findings } = scope;
  const maxCount = LIMITS.actionsPerKeyMap;
  const actions = sources.slice(0, maxCount).flatMap((source) => convertAction(source, scope));
  if (Math.max(sources.length, actions.length) > maxCount) {
    findings.addDifference(`Only its first ${maxCount} actions fit in a key map.`);
  }
  if (actions.filter(({ repeat }) => repeat).length > MAX_SIMULTANEOUS_REPEATS) {
    findings.addDifference(
      `At most ${MAX_SIMULTANEOUS_REPEATS} of its actions can repeat at once.`,
    );
  }
  if (actions.length > 0) return actions.slice(0, maxCount);
  findings.addChange('No action came over, so it holds “Block the key” until you choose one.');
  return [createAction('DO_NOTHING', {}, DEFAULT_SETTINGS)];
}

import type { ActionParams } from '../actions/fieldTypes';
import type { GestureCall, Point } from '../actions/nativeGesture';
import type { ActionContext, ActionDefinition } from '../actions/types';

/** Returns `undefined` if the action is not a gesture or `params` are invalid. */
export function findGestureCall(
  definition: ActionDefinition,
  params: ActionParams,
  context: ActionContext,
): GestureCall | undefined {
  if (!definition.parseParams(params).success) return undefined;
  const call = definition.run(params, context);
  return call.call === 'gesture' ? call : undefined;
}

/** Returns each finger's path of an action whose points are picked, and so are in pixels. */
export function getFingerPaths(
  definition: ActionDefinition,
  params: ActionParams,
  context: ActionContext,
): Point[][] {
  return findGestureCall(definition, params, context)?.strokes.map(({ points }) => points) ?? [];
}

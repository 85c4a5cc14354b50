import type { ActionParams } from '../actions/fieldTypes';
import type { GestureCall, GesturePoint, Point } from '../actions/nativeGesture';
import type { ActionContext, ActionDefinition } from '../actions/types';
import type { ScreenSize } from '../common/screen';
import { clampToScreen } from './pointPlacement';

function resolvePoint(point: GesturePoint, screen: ScreenSize, density: number): Point {
  const shortSide = Math.min(screen.width, screen.height);
  const resolveAxis = (axis: keyof Point, length: number) =>
    point[axis] * (point.unit === 'FRACTION' ? length : 1) +
    (point.dpOffset?.[axis] ?? 0) * density +
    (point.shortSideOffset?.[axis] ?? 0) * shortSide;
  return clampToScreen(
    { x: resolveAxis('x', screen.width), y: resolveAxis('y', screen.height) },
    screen,
  );
}

/** Returns `undefined` if the action is not a gesture or `params` are invalid. */
export function findGestureCall(
  definition: ActionDefinition,
  params: ActionParams,
  context: ActionContext,
): GestureCall | undefined {
  if (!definition.paramsSchema.safeParse(params).success) return undefined;
  const call = definition.run(params, context);
  return call.call === 'gesture' ? call : undefined;
}

/**
 * Returns each finger's path, in pixels of the screen that the points were picked on, or no paths
 * while `params` are invalid. `density` is pixels per dp.
 */
export function getFingerPaths(
  definition: ActionDefinition,
  params: ActionParams,
  context: ActionContext,
  density: number,
): Point[][] {
  const call = findGestureCall(definition, params, context);
  if (!call) return [];
  const screen = call.referenceScreen ?? context.screen;
  return call.strokes.map(({ points }) =>
    points.map((point) => resolvePoint(point, screen, density)),
  );
}

import type { Point } from '../actions/nativeGesture';
import { clampToRange } from '../common/schema';
import { isLandscape, type ScreenSize } from '../common/screen';

/** Allows for the rounding of a scaled screenshot. */
const ASPECT_RATIO_TOLERANCE = 0.01;

/** Rounds `point` to the nearest pixel of `screen`. */
export function clampToScreen({ x, y }: Point, { width, height }: ScreenSize): Point {
  return {
    x: clampToRange(Math.round(x), { min: 0, max: width - 1 }),
    y: clampToRange(Math.round(y), { min: 0, max: height - 1 }),
  };
}

export function rotateScreen(screen: ScreenSize, toLandscape: boolean): ScreenSize {
  const { width, height } = screen;
  return isLandscape(screen) === toLandscape ? { width, height } : { width: height, height: width };
}

export function hasSameShape(first: ScreenSize, second: ScreenSize): boolean {
  const ratio = (first.width * second.height) / (first.height * second.width);
  return Math.abs(ratio - 1) <= ASPECT_RATIO_TOLERANCE;
}

/**
 * Returns the index of the point that a touch moves: the nearest one within `grabRadius`, else
 * the first that is not placed yet, else the nearest.
 */
export function choosePointIndex(
  points: readonly (Point | undefined)[],
  touch: Point,
  grabRadius: number,
): number {
  const distances = points.map((point) =>
    point ? Math.hypot(point.x - touch.x, point.y - touch.y) : Infinity,
  );
  const minDistance = Math.min(...distances);
  const unplacedIndex = points.indexOf(undefined);
  return minDistance > grabRadius && unplacedIndex >= 0
    ? unplacedIndex
    : distances.indexOf(minDistance);
}

import type { ScreenSize } from '../../common/screen';
import type { Direction } from '../nativeCall';
import type { Point } from '../nativeGesture';
import { DIRECTION_VECTORS } from './createGesture';

/** As a fraction of the screen's shorter side: about 40 dp on a phone. */
const FINGER_SPACING = 0.1;
/** As a fraction of the open pinch. Apps can't tell coincident fingers apart. */
const CLOSED_PINCH_SCALE = 0.1;
const MAX_ARC_SEGMENT_DEGREES = 10;
/** As a fraction of the screen's width or height. */
const EDGE_SWIPE_DEPTH = 0.4;

type Edge = 'LEFT' | 'RIGHT' | 'TOP' | 'BOTTOM';

/** Returns the pixel at `distance` from `origin`. Angles run clockwise from the positive x axis. */
function movePoint(origin: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: Math.round(origin.x + distance * Math.cos(radians)),
    y: Math.round(origin.y + distance * Math.sin(radians)),
  };
}

/** Returns `count` offsets that are `spacing` apart and centered on 0. */
export function getCenteredOffsets(count: number, spacing: number): number[] {
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacing);
}

/** The fingers lie side by side, perpendicular to the movement. */
export function getSwipePaths(
  { start, end, fingers }: { start: Point; end: Point; fingers: number },
  screen: ScreenSize,
): Point[][] {
  const normalDegrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI + 90;
  const spacing = Math.min(screen.width, screen.height) * FINGER_SPACING;
  return getCenteredOffsets(fingers, spacing).map((offset) =>
    [start, end].map((point) => movePoint(point, normalDegrees, offset)),
  );
}

/** The fingers lie evenly on a circle whose diameter is `distance` when the pinch is open. */
export function getPinchPaths(pinch: {
  centre: Point;
  direction: 'IN' | 'OUT';
  distance: number;
  fingers: number;
}): Point[][] {
  const openRadius = pinch.distance / 2;
  const closedRadius = openRadius * CLOSED_PINCH_SCALE;
  const radii = pinch.direction === 'IN' ? [openRadius, closedRadius] : [closedRadius, openRadius];
  return Array.from({ length: pinch.fingers }, (_, index) =>
    radii.map((radius) => movePoint(pinch.centre, (360 * index) / pinch.fingers, radius)),
  );
}

/** Two opposite fingers follow a circle. Positive `degrees` turn clockwise. */
export function getTwistPaths(twist: {
  centre: Point;
  radius: number;
  degrees: number;
}): Point[][] {
  const segmentCount = Math.ceil(Math.abs(twist.degrees) / MAX_ARC_SEGMENT_DEGREES);
  return [0, 180].map((startDegrees) =>
    Array.from({ length: segmentCount + 1 }, (_, index) =>
      movePoint(twist.centre, startDegrees + (twist.degrees * index) / segmentCount, twist.radius),
    ),
  );
}

/** Returns a path through the middle of the screen, in screen fractions. */
export function getFlickPath(direction: Direction, percent: number): Point[] {
  const vector = DIRECTION_VECTORS[direction];
  return getCenteredOffsets(2, percent).map((offset) => ({
    x: (50 + vector.x * offset) / 100,
    y: (50 + vector.y * offset) / 100,
  }));
}

/** Returns a path from `edge` inwards, in screen fractions. */
export function getEdgeSwipePath(edge: Edge, positionPercent: number): Point[] {
  const position = positionPercent / 100;
  const depths =
    edge === 'LEFT' || edge === 'TOP' ? [0, EDGE_SWIPE_DEPTH] : [1, 1 - EDGE_SWIPE_DEPTH];
  const isHorizontal = edge === 'LEFT' || edge === 'RIGHT';
  return depths.map((depth) =>
    isHorizontal ? { x: depth, y: position } : { x: position, y: depth },
  );
}

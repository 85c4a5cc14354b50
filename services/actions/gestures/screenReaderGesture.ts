import { capitalizeFirstLetter } from '../../common/format';
import type { Direction } from '../nativeCall';
import type { GestureCall, GestureStroke, Point } from '../nativeGesture';
import { createGesture, DIRECTION_VECTORS } from './createGesture';
import { getCenteredOffsets } from './fingerPaths';

const SCREEN_CENTER = { x: 0.5, y: 0.5, unit: 'FRACTION' } as const;
const FINGER_SPACING_DP = 40;
/** As a fraction of the screen's shorter side. */
const SEGMENT_LENGTH = 0.4;
const SEGMENT_DURATION_MS = 200;
const TAP_DURATION_MS = 50;
const TAP_PERIOD_MS = 150;
/** Exceeds the longest "Touch and hold delay" that Android's settings offer, 1500 ms. */
const HOLD_DURATION_MS = 1600;
const TAP_NAMES = ['tap', 'double tap', 'triple tap'];

/** A swipe along `directions`, or `taps` taps if `directions` is empty. */
export type ScreenReaderGesture = {
  fingers: number;
  directions: Direction[];
  taps: number;
  hold: boolean;
};

/** Returns the vertices of a swipe, with their bounding box centered on (0, 0). */
function getSwipeVertices(directions: Direction[]): Point[] {
  let position = { x: 0, y: 0 };
  const vertices = [position];
  for (const direction of directions) {
    const vector = DIRECTION_VECTORS[direction];
    position = { x: position.x + vector.x, y: position.y + vector.y };
    vertices.push(position);
  }
  const getMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const centerX = getMidpoint(vertices.map(({ x }) => x));
  const centerY = getMidpoint(vertices.map(({ y }) => y));
  return vertices.map(({ x, y }) => ({
    x: (x - centerX) * SEGMENT_LENGTH,
    y: (y - centerY) * SEGMENT_LENGTH,
  }));
}

function createSwipeStrokes({ fingers, directions }: ScreenReaderGesture): GestureStroke[] {
  const vertices = getSwipeVertices(directions);
  const startsVertically = directions[0] === 'UP' || directions[0] === 'DOWN';
  return getCenteredOffsets(fingers, FINGER_SPACING_DP).map((offset) => {
    const dpOffset = startsVertically ? { x: offset, y: 0 } : { x: 0, y: offset };
    return {
      points: vertices.map((shortSideOffset) => ({ ...SCREEN_CENTER, dpOffset, shortSideOffset })),
      startMs: 0,
      durationMs: directions.length * SEGMENT_DURATION_MS,
    };
  });
}

function createTapStrokes({ fingers, taps, hold }: ScreenReaderGesture): GestureStroke[] {
  return Array.from({ length: taps }, (_, tapIndex) =>
    getCenteredOffsets(fingers, FINGER_SPACING_DP).map((offset) => ({
      points: [{ ...SCREEN_CENTER, dpOffset: { x: offset, y: 0 } }],
      startMs: tapIndex * TAP_PERIOD_MS,
      durationMs: hold && tapIndex === taps - 1 ? HOLD_DURATION_MS : TAP_DURATION_MS,
    })),
  ).flat();
}

export function createScreenReaderGesture(gesture: ScreenReaderGesture): GestureCall {
  if (gesture.directions.length === 0) {
    return createGesture(createTapStrokes(gesture), { requiresScreenReader: true });
  }
  const holdAfterMs = gesture.hold ? HOLD_DURATION_MS : 0;
  return createGesture(createSwipeStrokes(gesture), { requiresScreenReader: true, holdAfterMs });
}

/** Returns a phrase such as "Swipe down then right" or "2-finger triple tap, held". */
export function describeScreenReaderGesture({
  fingers,
  directions,
  taps,
  hold,
}: ScreenReaderGesture): string {
  const movement =
    directions.length > 0
      ? `swipe ${directions.join(' then ').toLowerCase()}`
      : TAP_NAMES[taps - 1];
  return capitalizeFirstLetter(
    `${fingers > 1 ? `${fingers}-finger ` : ''}${movement}${hold ? ', held' : ''}`,
  );
}

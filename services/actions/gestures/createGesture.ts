import type { ScreenSize } from '../../common/screen';
import type { Direction } from '../nativeCall';
import type { GestureCall, GestureStroke, Point } from '../nativeGesture';

/** The lowest `GestureDescription.getMaxStrokeCount()` among the supported Android versions. */
export const MAX_STROKE_COUNT = 10;

export const DIRECTION_VECTORS: Record<Direction, Point> = {
  UP: { x: 0, y: -1 },
  DOWN: { x: 0, y: 1 },
  LEFT: { x: -1, y: 0 },
  RIGHT: { x: 1, y: 0 },
};

export function createGesture(
  strokes: GestureStroke[],
  options?: Partial<Omit<GestureCall, 'call' | 'strokes'>>,
): GestureCall {
  return {
    call: 'gesture',
    strokes,
    holdBeforeMs: 0,
    holdAfterMs: 0,
    untilRelease: false,
    requiresScreenReader: false,
    ...options,
  };
}

export function createPixelStroke(path: Point[], durationMs: number, startMs = 0): GestureStroke {
  return { points: path.map(({ x, y }) => ({ x, y, unit: 'PIXEL' })), startMs, durationMs };
}

export function createFractionStroke(path: Point[], durationMs: number): GestureStroke {
  return { points: path.map(({ x, y }) => ({ x, y, unit: 'FRACTION' })), startMs: 0, durationMs };
}

/** Moves one finger along each of `paths`, all at the same time. */
export function createPixelGesture(
  paths: Point[][],
  durationMs: number,
  referenceScreen: ScreenSize | undefined,
): GestureCall {
  const strokes = paths.map((path) => createPixelStroke(path, durationMs));
  return createGesture(strokes, { referenceScreen });
}

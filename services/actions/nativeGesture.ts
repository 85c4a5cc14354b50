import type { ScreenSize } from '../common/screen';

export type Point = { x: number; y: number };

/**
 * A position that the engine resolves against the current screen: `x` and `y` in `unit`, plus
 * both offsets. The result is clamped to the screen, except that a PIXEL position outside it fails.
 */
export type GesturePoint = Point & {
  unit: 'PIXEL' | 'FRACTION';
  dpOffset?: Point;
  /** In fractions of the screen's shorter side. */
  shortSideOffset?: Point;
};

/** One finger from touch to lift. A single point is a stationary touch. */
export type GestureStroke = { points: GesturePoint[]; startMs: number; durationMs: number };

export type GestureCall = {
  call: 'gesture';
  strokes: GestureStroke[];
  /** The screen that PIXEL points were picked on. Absent means the current screen. */
  referenceScreen?: ScreenSize;
  /** How long every finger rests on its first point before the strokes start. */
  holdBeforeMs: number;
  /** How long every finger rests on its last point before it lifts. */
  holdAfterMs: number;
  /** Keeps every finger down until the trigger is released. */
  untilRelease: boolean;
  /** Fails unless touch exploration is on, so that the app underneath gets no real swipe. */
  requiresScreenReader: boolean;
};

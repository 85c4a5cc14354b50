import { z } from 'zod';

import { createLazyValue } from '../../common/createLazyValue';
import type { ScreenSize } from '../../common/screen';
import type { PointHandle } from '../fieldTypes';
import { MAX_STROKE_COUNT } from '../gestures/createGesture';
import type { Point } from '../nativeGesture';
import { defineParam, type Param } from './param';

export const MAX_PIXELS = 20_000;

function createPixelSchema(min: number) {
  const message = `Enter a number of pixels, ${min} or more`;
  return z
    .number(message)
    .min(min, message)
    .max(MAX_PIXELS, 'This is outside the screen')
    .transform(Math.round);
}

const getCoordinateSchema = createLazyValue(() => createPixelSchema(0));

const getPointSchema = createLazyValue(() =>
  z.object({ x: getCoordinateSchema(), y: getCoordinateSchema() }, 'Choose a point'),
);

const getScreenSchema = createLazyValue(() =>
  z.object({ width: createPixelSchema(1), height: createPixelSchema(1) }).optional(),
);

export function formatPoint({ x, y }: Point): string {
  return `(${x}, ${y})`;
}

const coordinate: Param<number> = {
  createSchema: getCoordinateSchema,
  describeValue: String,
};

const point: Param<Point> = {
  // An absent point reports both coordinates, which is where the form shows errors.
  createSchema: () => z.preprocess((value) => value ?? {}, getPointSchema()),
  describeValue: formatPoint,
};

/** The screen that the points were picked on. Absent means the current screen. */
const screen: Param<ScreenSize | undefined> = {
  createSchema: getScreenSchema,
  describeValue: () => '',
};

function createHandle(label: string, ...path: string[]): PointHandle {
  return { label, xPath: [...path, 'x'], yPath: [...path, 'y'] };
}

function attachHandles<Value>(
  param: Param<Value>,
  label: string,
  handles: PointHandle[],
): Param<Value> {
  return { ...param, field: { kind: 'points', label, handles } };
}

export const POSITION_PARAMS = {
  x: attachHandles(coordinate, 'Position', [createHandle('Point')]),
  y: coordinate,
  screen,
};

export const CENTER_PARAMS = {
  centre: attachHandles(point, 'Position', [createHandle('Centre', 'centre')]),
  screen,
};

export const PATH_PARAMS = {
  start: attachHandles(point, 'Path', [createHandle('Start', 'start'), createHandle('End', 'end')]),
  end: point,
  screen,
};

export const POINT_LIST_PARAMS = {
  points: defineParam(
    { label: 'Points' },
    { kind: 'pointList', minCount: 1, maxCount: MAX_STROKE_COUNT },
    () =>
      z
        .array(getPointSchema(), 'Add a point')
        .min(1, 'Add a point')
        .max(MAX_STROKE_COUNT, `Use at most ${MAX_STROKE_COUNT} points`),
    (points) => points.map(formatPoint).join(', '),
  ),
  screen,
};

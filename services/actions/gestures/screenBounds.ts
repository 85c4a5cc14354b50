import type { ScreenSize } from '../../common/screen';
import type { ParamPath } from '../fieldTypes';
import type { Point } from '../nativeGesture';
import type { ActionContext, ParamError } from '../types';

/** Returns the screen that the points of `params` refer to. */
export function getReferenceScreen(
  params: { screen?: ScreenSize },
  context: ActionContext,
): ScreenSize {
  return params.screen ?? context.screen;
}

/** Reports each coordinate of `point` that lies beyond the last pixel of `screen`. */
export function checkPoint(point: Point, screen: ScreenSize, path: ParamPath = []): ParamError[] {
  const sizes = { x: screen.width, y: screen.height };
  return (['x', 'y'] as const)
    .filter((axis) => point[axis] >= sizes[axis])
    .map((axis) => ({
      path: [...path, axis],
      message: `This is outside the screen. Use 0 to ${sizes[axis] - 1}`,
    }));
}

export function leavesScreen(paths: Point[][], { width, height }: ScreenSize): boolean {
  return paths.flat().some(({ x, y }) => x < 0 || y < 0 || x >= width || y >= height);
}

import { isLandscape, type ScreenSize } from '../common/screen';
import type { Orientation } from '../constraints/types';
import type { Action } from '../model/action';

/** Returns the orientation that the points of `action` were picked in. They fail in the other. */
export function getPointOrientation({ params }: Action): Orientation | undefined {
  if (!params.screen) return undefined;
  return isLandscape(params.screen as ScreenSize) ? 'LANDSCAPE' : 'PORTRAIT';
}

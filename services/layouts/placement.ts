import { clampToRange } from '../common/schema';
import type { FloatingButton } from '../model/layout';

export type SizeDp = { width: number; height: number };
export type PointDp = { x: number; y: number };
export type ButtonPosition = Pick<FloatingButton, 'xPct' | 'yPct'>;
type PlacedButton = ButtonPosition & Pick<FloatingButton, 'sizeDp'>;

/** A guide is the coordinate of the line that the button has snapped to on that axis. */
export type SnapResult = { center: PointDp; guideX?: number; guideY?: number };

/** The space between two buttons that have snapped side by side. */
const BUTTON_GAP_DP = 8;
const NUDGE_FRACTION = 0.01;

/** Returns the screen's size in dp when the phone is held in the given orientation. */
export function getScreenSizeDp(
  screen: { width: number; height: number; density: number },
  isLandscape: boolean,
): SizeDp {
  const shortSide = Math.min(screen.width, screen.height) / screen.density;
  const longSide = Math.max(screen.width, screen.height) / screen.density;
  return isLandscape
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}

function clampCenter({ x, y }: PointDp, sizeDp: number, screen: SizeDp): PointDp {
  const radius = sizeDp / 2;
  return {
    x: clampToRange(x, { min: radius, max: screen.width - radius }),
    y: clampToRange(y, { min: radius, max: screen.height - radius }),
  };
}

/** Returns where the overlay centres a button: at its position, shifted wholly onto the screen. */
export function getButtonCenter({ xPct, yPct, sizeDp }: PlacedButton, screen: SizeDp): PointDp {
  return clampCenter({ x: xPct * screen.width, y: yPct * screen.height }, sizeDp, screen);
}

/** Rounds to 0.1% of the screen, the precision at which a position is shown. */
export function getButtonPosition({ x, y }: PointDp, screen: SizeDp): ButtonPosition {
  return {
    xPct: Math.round((x / screen.width) * 1000) / 1000,
    yPct: Math.round((y / screen.height) * 1000) / 1000,
  };
}

/** Each axis is -1, 0 or 1. */
export type Direction = { x: number; y: number };

/** Moves a button by 1% of the screen for each unit of `direction`. */
export function nudgeButton(
  button: PlacedButton,
  direction: Direction,
  screen: SizeDp,
): ButtonPosition {
  const { x, y } = getButtonCenter(button, screen);
  const center = {
    x: x + direction.x * NUDGE_FRACTION * screen.width,
    y: y + direction.y * NUDGE_FRACTION * screen.height,
  };
  return getButtonPosition(clampCenter(center, button.sizeDp, screen), screen);
}

type SnapOptions = {
  sizeDp: number;
  otherButtons: readonly PlacedButton[];
  screen: SizeDp;
  thresholdDp: number;
};

function snapAxis(
  point: PointDp,
  axis: 'x' | 'y',
  { sizeDp, otherButtons, screen, thresholdDp }: SnapOptions,
): { center: number; guide?: number } {
  const length = axis === 'x' ? screen.width : screen.height;
  const radius = sizeDp / 2;
  const buttonTargets = otherButtons.flatMap((button) => {
    const center = getButtonCenter(button, screen)[axis];
    const guideOffset = (button.sizeDp + BUTTON_GAP_DP) / 2;
    const centerOffset = button.sizeDp / 2 + BUTTON_GAP_DP + radius;
    return [0, -1, 1].map((side) => ({
      center: center + side * centerOffset,
      guide: center + side * guideOffset,
    }));
  });
  const screenTargets = [
    { center: radius, guide: 0 },
    { center: length - radius, guide: length },
    { center: length / 2, guide: length / 2 },
  ];
  const getDistance = ({ center }: { center: number }) => Math.abs(center - point[axis]);
  const [nearestTarget] = [...buttonTargets, ...screenTargets]
    .filter(({ center }) => center >= radius && center <= length - radius)
    .filter((target) => getDistance(target) <= thresholdDp)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestTarget ?? { center: point[axis] };
}

/**
 * Keeps a dragged centre on screen and snaps it, on each axis, to the nearest of: a screen edge, the
 * screen's middle, another button's centre line and the space beside another button.
 */
export function snapCenter(draggedCenter: PointDp, options: SnapOptions): SnapResult {
  const point = clampCenter(draggedCenter, options.sizeDp, options.screen);
  const x = snapAxis(point, 'x', options);
  const y = snapAxis(point, 'y', options);
  return { center: { x: x.center, y: y.center }, guideX: x.guide, guideY: y.guide };
}

/** The Chebyshev distance, because a button's window is square. */
function getCenterDistance(button: PlacedButton, point: PointDp, screen: SizeDp): number {
  const center = getButtonCenter(button, screen);
  return Math.max(Math.abs(center.x - point.x), Math.abs(center.y - point.y));
}

/** Returns the nearest button whose touch target, at least `minTargetDp` wide, contains `point`. */
export function findButtonAt(
  point: PointDp,
  buttons: readonly FloatingButton[],
  screen: SizeDp,
  minTargetDp: number,
): FloatingButton | undefined {
  const getDistance = (button: PlacedButton) => getCenterDistance(button, point, screen);
  // Reversed, so that a tie goes to the button that is drawn on top.
  return buttons
    .filter((button) => getDistance(button) <= Math.max(button.sizeDp, minTargetDp) / 2)
    .reverse()
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns a free position, from the middle of the right edge outwards, or else the centre. */
export function findFreePosition(
  sizeDp: number,
  buttons: readonly PlacedButton[],
  screen: SizeDp,
): ButtonPosition {
  const radius = sizeDp / 2;
  const pitch = sizeDp + BUTTON_GAP_DP;
  const candidates: PointDp[] = [];
  for (let x = screen.width - radius - BUTTON_GAP_DP; x >= radius; x -= pitch) {
    for (let offset = 0; offset + radius <= screen.height / 2; offset += pitch) {
      candidates.push({ x, y: screen.height / 2 + offset }, { x, y: screen.height / 2 - offset });
    }
  }
  const freeCenter = candidates.find((candidate) =>
    buttons.every(
      (button) => getCenterDistance(button, candidate, screen) >= radius + button.sizeDp / 2,
    ),
  );
  return freeCenter ? getButtonPosition(freeCenter, screen) : { xPct: 0.5, yPct: 0.5 };
}

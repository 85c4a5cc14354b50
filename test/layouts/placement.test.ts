import { createButton } from '../../services/layouts/editLayout';
import {
  findButtonAt,
  getButtonCenter,
  getScreenSizeDp,
  nudgeButton,
  snapCenter,
} from '../../services/layouts/placement';
import { LIMITS } from '../../services/model/limits';
import { buildButton, buildLayout } from '../support/builders';

const SCREEN = { width: 400, height: 800 };

function buildButtonAt(id, x, y, sizeDp = 60) {
  return buildButton(id, { xPct: x / SCREEN.width, yPct: y / SCREEN.height, sizeDp });
}

function snapPoint(x, y, otherButtons = []) {
  return snapCenter({ x, y }, { sizeDp: 40, otherButtons, screen: SCREEN, thresholdDp: 10 });
}

test("the screen's size follows the requested orientation, not the current one", () => {
  const screen = { width: 2400, height: 1080, density: 3 };
  expect(getScreenSizeDp(screen, false)).toEqual({ width: 360, height: 800 });
});

test('a button positioned on a corner is drawn wholly on screen', () => {
  expect(getButtonCenter(buildButtonAt('a', 400, 0), SCREEN)).toEqual({ x: 370, y: 30 });
});

describe('dragging', () => {
  test('a button dragged off the screen stops at its edges', () => {
    expect(snapPoint(-100, 2000).center).toEqual({ x: 20, y: 780 });
  });

  test('a button snaps to an edge within the threshold', () => {
    expect(snapPoint(30, 100)).toEqual({ center: { x: 20, y: 100 }, guideX: 0 });
  });

  test('a button does not snap beyond the threshold', () => {
    expect(snapPoint(31, 100)).toEqual({ center: { x: 31, y: 100 } });
  });

  test("a button snaps to the screen's middle", () => {
    expect(snapPoint(195, 404).center).toEqual({ x: 200, y: 400 });
  });

  test('a button snaps in line with another button and 8 dp below it', () => {
    expect(snapPoint(104, 261, [buildButtonAt('a', 100, 200)]).center).toEqual({
      x: 100,
      y: 200 + 30 + 8 + 20,
    });
  });

  test('a button does not snap to a space that is partly off screen', () => {
    const neighbor = buildButtonAt('a', 75, 200);
    expect(snapPoint(17, 200, [neighbor]).center.x).toBe(20);
  });
});

describe('nudging', () => {
  test('a nudge moves a button by 1% of the screen', () => {
    expect(nudgeButton(buildButtonAt('a', 200, 400), { x: 0, y: -1 }, SCREEN)).toEqual({
      xPct: 0.5,
      yPct: 0.49,
    });
  });

  test('a nudge starts from where the button is drawn', () => {
    expect(nudgeButton(buildButtonAt('a', 0, 400, 80), { x: 1, y: 0 }, SCREEN).xPct).toBe(0.11);
  });

  test('a nudge stops at the edge', () => {
    expect(nudgeButton(buildButtonAt('a', 40, 400, 80), { x: -1, y: 0 }, SCREEN).xPct).toBe(0.1);
  });
});

describe('touch targets', () => {
  const buttons = [buildButtonAt('left', 100, 100, 32), buildButtonAt('right', 150, 100, 32)];

  test.each([
    ['beside a small button selects it', 60, 'left'],
    ['between two buttons selects the nearer', 120, 'left'],
    ['outside every target selects nothing', 51, undefined],
  ])('a touch %s', (_description, x, expectedId) => {
    expect(findButtonAt({ x, y: 100 }, buttons, SCREEN, 96)?.id).toBe(expectedId);
  });
});

test('a full layout of added buttons has no overlap', () => {
  const layout = buildLayout('layout', []);
  while (layout.buttons.length < LIMITS.buttonsPerLayout)
    layout.buttons.push(createButton(layout, SCREEN));

  const centers = layout.buttons.map((button) => getButtonCenter(button, SCREEN));
  const distances = centers.flatMap((first, index) =>
    centers.slice(0, index).map((second) => Math.hypot(first.x - second.x, first.y - second.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(layout.buttons[0].sizeDp);
});

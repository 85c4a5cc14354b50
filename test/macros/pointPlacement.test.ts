import { getActionDefinition } from '../../services/actions/registry';
import { getFingerPaths } from '../../services/macros/gesturePreview';
import { setParam } from '../../services/macros/paramPaths';
import { choosePointIndex } from '../../services/macros/pointPlacement';
import { TEST_CONTEXT } from '../support/builders';

const START = { x: 100, y: 100 };
const END = { x: 100, y: 900 };
const GRAB_RADIUS = 50;

test.each([
  ['grabs a point within reach', [START, undefined], { x: 100, y: 150 }, 0],
  ['out of reach places the next point', [START, undefined], { x: 100, y: 151 }, 1],
  ['moves the nearest point once all are placed', [START, END], { x: 100, y: 600 }, 1],
])('a touch %s', (_, points, touch, expectedIndex) => {
  expect(choosePointIndex(points, touch, GRAB_RADIUS)).toBe(expectedIndex);
});

test.each([
  ['runs from its start to its end', { start: START, end: END }, [[START, END]]],
  ['is not drawn while its end is missing', { start: START }, []],
])("a swipe's path %s", (_, params, expectedPaths) => {
  expect(getFingerPaths(getActionDefinition('SWIPE'), params, TEST_CONTEXT)).toMatchObject(
    expectedPaths,
  );
});

test('setting a coordinate creates the list and the point that hold it', () => {
  expect(setParam({}, ['points', 0, 'x'], 5)).toEqual({ points: [{ x: 5 }] });
});

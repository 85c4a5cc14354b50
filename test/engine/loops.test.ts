import {
  defineAction,
  defineMacro,
  defineMap,
  defineToast,
  repeatAfterRelease,
} from './support/keyMaps';
import { playTimeline, setFactsAt } from './support/timeline';

const TWO_STEPS = [
  defineToast('one', { delayAfterMs: 100 }),
  defineToast('two', { delayAfterMs: 200 }),
];

function defineLoop(loop, actions = TWO_STEPS) {
  return defineMap('A', { actions, loop: { stopOnRelease: false, ...loop } });
}

test("the next round starts after the last action's delay, up to the limit", () => {
  expect(playTimeline([defineLoop({ limit: 2 })], 'A+0 A-10').ran).toEqual([
    'one@0',
    'two@100',
    'one@300',
    'two@400',
  ]);
});

test('a round lasts at least 10 ms', () => {
  expect(playTimeline([defineLoop({ limit: 3 }, [defineToast('one')])], 'A+0').runTimes).toEqual([
    0, 10, 20,
  ]);
});

test.each([
  ['during a round, that round finishes', 'A+0 A-350', [0, 100, 300, 400]],
  ['between rounds, no new round starts', 'A+0 A-299', [0, 100]],
])('with stopOnRelease and a release %s', (_, timeline, expected) => {
  expect(playTimeline([defineLoop({ stopOnRelease: true })], timeline).runTimes).toEqual(expected);
});

test('with stopOnRelease and a trigger that fires after its release, one round runs', () => {
  expect(
    playTimeline([defineLoop({ stopOnRelease: true }), defineMap('long A')], 'A+0 A-50').runTimes,
  ).toEqual([50, 150]);
});

test('without stopOnRelease the trigger stops the loop at once', () => {
  expect(playTimeline([defineLoop({})], 'A+0 A-10 A+350')).toMatchObject({
    runTimes: [0, 100, 300],
    stopped: ['A@350'],
  });
});

test('the trigger stops the last round of a limited loop', () => {
  expect(playTimeline([defineLoop({ limit: 2 })], 'A+0 A-10 A+350').stopped).toEqual(['A@350']);
});

test('the trigger starts a finished loop again', () => {
  expect(playTimeline([defineLoop({ limit: 1 })], 'A+0 A-10 A+150').fired).toEqual([
    'A@0',
    'A@150',
  ]);
});

test('the screen turning off ends a loop without a limit', () => {
  expect(
    playTimeline([defineLoop({})], ['A+0', setFactsAt(350, { isScreenOn: false })]).runTimes,
  ).toEqual([0, 100, 300]);
});

test('a loop that is faster than its gesture builds no backlog', () => {
  const longTap = defineAction('LONG_TAP', { x: 1, y: 2, ms: 600 });
  expect(
    playTimeline([defineLoop({ stopOnRelease: true }, [longTap])], 'A+0 A-1000').runTimes,
  ).toEqual([0, 600]);
});

test('a repeat that is still running is not started again by the next round', () => {
  const tick = defineToast('tick', { ...repeatAfterRelease(100), delayAfterMs: 30 });
  expect(playTimeline([defineLoop({}, [tick])], 'A+0', { endMs: 250 }).runTimes).toEqual([
    0, 100, 200,
  ]);
});

describe('a loop counts among the 20 repeats', () => {
  const twentyRepeats = defineMacro(
    'B',
    ...Array.from({ length: 20 }, (_, index) =>
      defineToast(`tick${index + 1}`, repeatAfterRelease(5000)),
    ),
  );

  test('it takes the slot of a 20th repeat', () => {
    expect(playTimeline([defineLoop({}), twentyRepeats], 'A+0 B+50').failed).toEqual(['tick20@50']);
  });

  test('as the 21st it does not run and is reported', () => {
    const result = playTimeline([defineLoop({}), twentyRepeats], 'B+0 A+50', { endMs: 1000 });
    expect(result.failed).toEqual(['one@50']);
    expect(result.ran).toHaveLength(20);
  });
});

import fc from 'fast-check';

import { appendRecording } from '../../services/triggers/appendRecording';
import { EMPTY_RECORDING, recordKeyEdge } from '../../services/triggers/recording';
import { playTimeline, sendCommandAt } from '../engine/support/timeline';
import { buildKeyMap } from '../support/builders';
import { parseTrigger } from '../support/triggerNotation';

const DEFAULT_TIMINGS = {
  longPressMs: 500,
  doublePressMs: 300,
  sequenceTimeoutMs: 1000,
  parallelWindowMs: 200,
};

/** Records `timeline` on the engine, and appends it to a trigger with no keys. */
function recordTimeline(timeline, timings = {}) {
  const startRecording = sendCommandAt(0, 'startRecording', { durationMs: 5000 });
  const events = playTimeline([], [startRecording, timeline]).selectEvents('recorded');
  const trigger = parseTrigger('', { ...DEFAULT_TIMINGS, ...timings });
  return appendRecording(trigger, events.reduce(recordKeyEdge, EMPTY_RECORDING));
}

function countFiringsAfterRecording(timeline) {
  const { trigger } = recordTimeline(timeline);
  return playTimeline([buildKeyMap({ trigger })], timeline).fired.length;
}

// Each expected timing is 1.25 times the duration, rounded up to 100 ms and limited to its range.
describe.each([
  ['keys held together 400 ms apart', 'BUTTON_L1+0 BUTTON_A+400', { parallelWindowMs: 500 }],
  ['three keys held together', 'A+0 B+150 C+300', { parallelWindowMs: 400 }],
  ['keys held together 2 s apart', 'A+0 B+2000', { parallelWindowMs: 2000 }],
  ['a count with gaps of 400 ms', 'A+0 A-50 A+450 A-500 A+900', { doublePressMs: 500 }],
  ['a count with a gap just within the window', 'A+0 A-50 A+340', { doublePressMs: 400 }],
  ['a count with a gap of 1 s', 'A+0 A-50 A+1050', { doublePressMs: 1000 }],
  ['a count with a hold of 1.2 s', 'A+0 A-1200 A+1300', { longPressMs: 1500 }],
  ['a sequence with a gap of 1 s', 'A+0 A-50 B+1050', { sequenceTimeoutMs: 1300 }],
  ['a sequence with a hold of 1.2 s', 'A+0 A-1200 B+1300', { sequenceTimeoutMs: 1500 }],
  ['a sequence that overlaps', 'A+0 B+1600 A-2000 C+2100', { sequenceTimeoutMs: 2000 }],
])('recording %s', (_title, timeline, expectedTimings) => {
  test('widens only the timing that it needs', () => {
    expect(recordTimeline(timeline).trigger).toMatchObject({
      ...DEFAULT_TIMINGS,
      ...expectedTimings,
    });
  });

  test('gives a trigger that the same input fires', () => {
    expect(countFiringsAfterRecording(timeline)).toBe(1);
  });
});

test.each([
  ['a quick combination', 'A+0 B+160'],
  ['a quick count', 'A+0 A-50 A+290'],
  ['a single held key', 'A+0 A-3000'],
  ['the hold of the last step', 'A+0 A-50 B+100 B-3000'],
  ['the lead of a modifier', 'CTRL_LEFT+0 A+3000'],
  ['the pause between two tries of a combination', 'A+0 B+50 A-90 B-90 A+3000 B+3050'],
  ['a key pressed again while the other is held', 'A+0 B+50 B-90 B+3000'],
  ['an eleventh key', `${'A+0 A-0 B+0 B-0 '.repeat(5)}C+3000`],
])('%s changes no timing', (_title, timeline) => {
  expect(recordTimeline(timeline)).toMatchObject({ trigger: DEFAULT_TIMINGS, notice: undefined });
});

test('the slower of two tries sets the parallel window', () => {
  const { trigger } = recordTimeline('A+0 B+50 A-90 B-90 A+1000 B+1400');
  expect(trigger.parallelWindowMs).toBe(500);
});

test('a wider timing is kept', () => {
  const { trigger } = recordTimeline('A+0 B+400', { parallelWindowMs: 900 });
  expect(trigger.parallelWindowMs).toBe(900);
});

test('one notice names every widened timing', () => {
  expect(recordTimeline('A+0 A-800 A+1200').notice).toEqual({
    title: 'Timing set to your pace',
    message: 'Double-press window is now 500 ms. Long-press delay is now 1 s.',
  });
});

test.each([
  ['A+0 B+2001', 'Parallel window is at its limit of 2 s.'],
  ['A+0 A-50 A+1051', 'Double-press window is at its limit of 1 s.'],
])('the notice says that %s cannot fit', (timeline, message) => {
  expect(recordTimeline(timeline).notice).toEqual({
    title: 'Press faster than you recorded',
    message,
  });
});

test('any presses in turn, with gaps within the range, fire the trigger that they record', () => {
  const step = fc.record({
    keyName: fc.constantFrom('VOLUME_UP', 'HEADSETHOOK'),
    holdMs: fc.nat(1400),
    gapMs: fc.nat(1000),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 3 }), (steps) => {
      const tokens = [];
      let downMs = 0;
      for (const { keyName, holdMs, gapMs } of steps) {
        tokens.push(`${keyName}+${downMs}`, `${keyName}-${downMs + holdMs}`);
        downMs += holdMs + gapMs;
      }
      expect(countFiringsAfterRecording(tokens.join(' '))).toBe(1);
    }),
  );
});

import { areDuplicateTriggers } from '../../services/triggers/rivalry';
import { findTriggerWarnings } from '../../services/triggers/triggerWarnings';
import { buildNamedKeyMap, parseTrigger } from '../support/triggerNotation';

const ON_LAYER = { constraints: [{ type: 'LAYER_ACTIVE', layer: 'Media' }] };

function getWarnings(draftNotation, otherNotation, draftOptions = {}, otherOptions = {}) {
  const draft = buildNamedKeyMap('Draft', draftNotation, draftOptions);
  return findTriggerWarnings(draft, [draft, buildNamedKeyMap('X', otherNotation, otherOptions)]);
}

test.each([
  ['long A', 'long A', true],
  ['A & B', 'B & A', true],
  ['double A', 'A x2', true],
  ['A@pad', 'A', true],
  ['A@pad', 'A@keyboard', false],
  ['A, B', 'B, A', false],
  ['A, B', 'A & B', false],
  ['A', 'long A', false],
  ['A & B', 'long A & B', false],
  ['A', 'CTRL_LEFT & A', false],
  ['A@pad & A@keyboard & B', 'A & B', false],
])('%s and %s are duplicates: %s', (first, second, expected) => {
  expect(areDuplicateTriggers(parseTrigger(first), parseTrigger(second))).toBe(expected);
});

test('a duplicate trigger is named', () => {
  expect(getWarnings('A', 'A')).toEqual([
    '“X” has the same trigger. Key maps that share a trigger all run.',
  ]);
});

test('a disabled duplicate is not said to run', () => {
  expect(getWarnings('A', 'A', {}, { enabled: false })).toEqual([
    '“X” has the same trigger. As they are set up now, they never run together.',
  ]);
});

test('1,000 duplicates give one warning', () => {
  const keyMaps = Array.from({ length: 1000 }, () => buildNamedKeyMap('X', 'A'));
  expect(findTriggerWarnings(buildNamedKeyMap('Draft', 'A'), keyMaps)).toEqual([
    expect.stringContaining('“X” and 999 other key maps have the same trigger.'),
  ]);
});

test.each([
  ['A', 'double A', '300 ms because “X” uses a double press'],
  ['A', 'long A', 'until you let go because “X” uses a long press'],
  ['double A', 'A x3', '300 ms because “X” uses more presses'],
  ['A', 'A, B', '1 s because “X” uses a longer sequence'],
  ['A', 'B & A', '200 ms because “X” uses more keys together'],
  ['A & B', 'A & B & C', '200 ms because “X” uses more keys together'],
  ['A & B', 'long A & B', 'until you let go because “X” uses a long press'],
  ['A & B', 'B, A, C', '1 s because “X” uses a longer sequence'],
  ['CTRL_LEFT & F1', 'double F1', '300 ms because “X” uses a double press'],
])('%s beside %s waits %s', (draft, other, expected) => {
  expect(getWarnings(draft, other)).toEqual([`This key map waits ${expected}.`]);
});

test('the device of a floating button is ignored', () => {
  expect(getWarnings('button:one@pad', 'double button:one@keyboard')).toEqual([
    'This key map waits 300 ms because “X” uses a double press.',
  ]);
});

test('a draft that delays another key map says so', () => {
  expect(getWarnings('double A', 'A')).toEqual([
    '“X” waits 300 ms because this key map uses a double press.',
  ]);
});

test.each([
  ['long A', 'double A'],
  ['B', 'A, B'],
  ['K', 'CTRL_LEFT & K'],
  ['CTRL_LEFT', 'CTRL_LEFT & K'],
  ['', 'A'],
])('"%s" beside %s gets no warning', (draft, other) => {
  expect(getWarnings(draft, other)).toEqual([]);
});

test.each([
  [
    'different apps',
    [{ type: 'APP_FOREGROUND', packageName: 'com.example.reader' }],
    [{ type: 'APP_FOREGROUND', packageName: 'com.example.music' }],
  ],
  ['opposite constraints', [{ type: 'LOCKED' }], [{ type: 'UNLOCKED' }]],
  ['a layer and no layer', [{ type: 'LAYER_ACTIVE', layer: 'Media' }], []],
])('key maps with %s do not wait for each other', (_title, constraints, otherConstraints) => {
  expect(getWarnings('A', 'double A', { constraints }, { constraints: otherConstraints })).toEqual(
    [],
  );
});

test('a combination on a layer waits for a sequence on no layer that its modifier starts', () => {
  expect(getWarnings('CTRL_LEFT & A', 'CTRL_LEFT, A, B', ON_LAYER)).toEqual([
    'This key map waits 1 s because “X” uses a longer sequence.',
  ]);
});

test('a key map that is also live without its layer waits for one on no layer', () => {
  const constraints = [...ON_LAYER.constraints, { type: 'LOCKED' }];
  expect(getWarnings('A', 'double A', { constraints, constraintMode: 'OR' })).toEqual([
    'This key map waits 300 ms because “X” uses a double press.',
  ]);
});

describe('a combination beside a sequence of the same keys', () => {
  const COMBINATION = 'CTRL_LEFT & A';
  const SEQUENCE = 'CTRL_LEFT, A';
  const WHILE_LOCKED = { constraints: [{ type: 'LOCKED' }] };
  const WHILE_UNLOCKED = { constraints: [{ type: 'UNLOCKED' }] };
  const PREEMPTION_WARNING = expect.stringContaining('can run instead of');

  test('the draft of the combination names the sequence', () => {
    expect(getWarnings(COMBINATION, SEQUENCE)).toEqual([
      '“X” can run instead of this key map, because keys held together also count as a sequence. Change one of the two triggers.',
    ]);
  });

  test('the draft of the sequence names the combination', () => {
    expect(getWarnings(SEQUENCE, COMBINATION)).toEqual([
      expect.stringContaining('This key map can run instead of “X”'),
    ]);
  });

  test.each([
    [COMBINATION, SEQUENCE],
    [SEQUENCE, COMBINATION],
  ])('%s gets no warning while %s is disabled', (draft, other) => {
    expect(getWarnings(draft, other, {}, { enabled: false })).toEqual([]);
  });

  test.each([
    ['opposite constraints prevent the warning', WHILE_LOCKED, WHILE_UNLOCKED, []],
    [
      'a constraint on the sequence alone keeps the warning',
      {},
      WHILE_LOCKED,
      [PREEMPTION_WARNING],
    ],
    ['a layer on the sequence alone prevents the warning', {}, ON_LAYER, []],
    ['a layer on the combination alone keeps the warning', ON_LAYER, {}, [PREEMPTION_WARNING]],
    ['a layer on both keeps the warning', ON_LAYER, ON_LAYER, [PREEMPTION_WARNING]],
  ])('%s', (_title, combinationOptions, sequenceOptions, expected) => {
    expect(getWarnings(COMBINATION, SEQUENCE, combinationOptions, sequenceOptions)).toEqual(
      expected,
    );
    expect(getWarnings(SEQUENCE, COMBINATION, sequenceOptions, combinationOptions)).toEqual(
      expected,
    );
  });
});

test('both volume keys together warn of the accessibility shortcut', () => {
  expect(getWarnings('VOLUME_UP & VOLUME_DOWN', 'A')).toEqual([
    expect.stringContaining('accessibility shortcut'),
  ]);
});

test('both volume keys in sequence get no warning', () => {
  expect(getWarnings('VOLUME_UP, VOLUME_DOWN', 'A')).toEqual([]);
});

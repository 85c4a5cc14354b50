import fc from 'fast-check';

import { CLICK_TYPES, triggerSchema } from '../../services/model/trigger';
import { findTriggerDefect } from '../../services/model/triggerDefect';
import {
  appendKeys,
  getAllowedClickTypes,
  moveKey,
  removeKey,
  repairTrigger,
  replaceKey,
  restoreKeys,
  setClickType,
  setMode,
  setPressCount,
  updateKey,
} from '../../services/triggers/editTrigger';
import { buildKey } from '../support/builders';
import { formatTrigger, parseTrigger } from '../support/triggerNotation';

function editLastKey(notation, edit, argument?) {
  const trigger = parseTrigger(notation);
  return formatTrigger(edit(trigger, trigger.keys.at(-1).id, argument));
}

test.each([
  ['changes one step of a sequence', 'A, B', 'A, long B'],
  ['changes every key of a parallel trigger', 'A & B', 'long A & B'],
  ['leaves a modifier Short', 'CTRL_LEFT & K', 'CTRL_LEFT & long K'],
  ['resets a press count', 'A x3', 'long A'],
])('choosing Long %s', (_title, notation, expected) => {
  expect(editLastKey(notation, setClickType, 'LONG')).toBe(expected);
});

test.each(['swipe:UP', 'ASSIST'])('%s is not offered Long, because it has no duration', (name) => {
  const trigger = parseTrigger(name);
  expect(getAllowedClickTypes(trigger, trigger.keys[0])).toEqual(['SHORT', 'DOUBLE']);
});

test('removing all but one key clears the mode', () => {
  const trigger = parseTrigger('A & B');
  expect(removeKey(trigger, trigger.keys[0].id).mode).toBe('UNDEFINED');
});

test('removing a key that was appended to a press count restores the count', () => {
  const trigger = parseTrigger('A x3');
  const key = buildKey('B');
  const appended = appendKeys(trigger, { keys: [key], mode: 'UNDEFINED' });
  expect(removeKey(appended, key.id)).toEqual(trigger);
});

test.each([
  ['a Long step', 'A, long A, B', 'A, long A'],
  ['different devices', 'A, A@pad, B', 'A, A@pad'],
  ['parallel keys', 'A & A@pad & B', 'A & A@pad'],
])('a removal that leaves %s gives no press count', (_title, notation, expected) => {
  expect(editLastKey(notation, removeKey)).toBe(expected);
});

describe('undoing a removal', () => {
  const removeLastKey = (trigger) => removeKey(trigger, trigger.keys.at(-1).id);

  test.each(['A & B', 'long A, B, C', 'A x3', 'A, A, A, B'])('restores %s', (notation) => {
    const trigger = parseTrigger(notation);
    expect(restoreKeys(removeLastKey(trigger), trigger)).toEqual(trigger);
  });

  test('keeps a key that was added since', () => {
    const trigger = parseTrigger('A, B');
    const edited = appendKeys(removeLastKey(trigger), parseTrigger('C'));
    expect(formatTrigger(restoreKeys(edited, trigger))).toBe('A, B, C');
  });

  test('keeps an option that was changed since', () => {
    const trigger = parseTrigger('A, B');
    const edited = { ...removeLastKey(trigger), longPressMs: 900 };
    expect(restoreKeys(edited, trigger)).toEqual({ ...trigger, longPressMs: 900 });
  });
});

test('a key moves up by one position', () => {
  expect(editLastKey('A, B, C', moveKey, -1)).toBe('A, C, B');
});

test('the last key does not move down', () => {
  expect(editLastKey('A, B, C', moveKey, 1)).toBe('A, B, C');
});

test('a replacement keeps the position and click type of the missing button', () => {
  const identity = { source: 'FLOATING_BUTTON', floatingButtonId: 'new' };
  expect(editLastKey('A, long button:deleted', replaceKey, identity)).toBe('A, long button:new');
});

test.each([
  ['a parallel Double', 'double A & short B', 'A & B'],
  ['a parallel trigger with mixed click types', 'long A & short B', 'long A & B'],
  ['a count with Long', 'long A x3', 'long A'],
  ['a key in parallel with itself', 'A & A', 'A, A'],
  ['a held fingerprint swipe', 'long swipe:UP', 'swipe:UP'],
  ['two parallel swipes', 'swipe:UP & swipe:DOWN', 'swipe:UP, swipe:DOWN'],
  ['a swipe with no direction', 'A, swipe', 'A'],
])('%s from a backup is repaired', (_title, notation, expected) => {
  expect(formatTrigger(repairTrigger(parseTrigger(notation)))).toBe(expected);
});

test('no series of edits makes a trigger that has a defect or breaks the schema', () => {
  const keyName = fc.constantFrom('A', 'B', 'CTRL_LEFT', 'ASSIST', 'swipe:UP', 'swipe:DOWN');
  const mode = fc.constantFrom('PARALLEL', 'SEQUENCE', 'UNDEFINED');
  const createKeyEdit = (editKey, argument) =>
    fc.tuple(fc.nat(3), argument).map(
      ([index, value]) =>
        (trigger) =>
          editKey(trigger, trigger.keys[index]?.id, value),
    );
  const edit = fc.oneof(
    fc
      .record({ names: fc.array(keyName, { maxLength: 4 }), mode })
      .map(({ names, mode }) => (trigger) => {
        return appendKeys(trigger, { keys: names.map((name) => buildKey(name)), mode });
      }),
    mode.map((value) => (trigger) => setMode(trigger, value)),
    fc.integer({ min: 1, max: 10 }).map((count) => (trigger) => setPressCount(trigger, count)),
    createKeyEdit(setClickType, fc.constantFrom(...CLICK_TYPES)),
    createKeyEdit(updateKey, fc.record({ deviceId: fc.constantFrom('ANY', 'pad') })),
    createKeyEdit(moveKey, fc.constantFrom(-1, 1)),
    createKeyEdit(removeKey, fc.constant(undefined)),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 15 }), (edits) => {
      const trigger = edits.reduce((current, applyEdit) => applyEdit(current), parseTrigger(''));
      fc.pre(trigger.keys.length > 0);
      expect(findTriggerDefect(triggerSchema.parse(trigger))).toBeUndefined();
    }),
    { numRuns: 2000 },
  );
});

import { setClickType, updateKey } from '../../services/triggers/editTrigger';
import { applyConsumeDefaults } from '../../services/triggers/giveBack';
import { getKeyNote } from '../../services/triggers/keyNote';
import { buildNamedKeyMap, parseTrigger } from '../support/triggerNotation';

const VOLUME_ONLY = { keyCodes: [24, 25], otherKeys: 'NOWHERE' };

function getConsumeDefaults(notation, imitation = VOLUME_ONLY) {
  const { keys } = applyConsumeDefaults(parseTrigger(''), parseTrigger(notation), imitation);
  return keys.map((key) => key.consumeEvent);
}

function editFirstKey(trigger, edit, argument) {
  return applyConsumeDefaults(trigger, edit(trigger, trigger.keys[0].id, argument), VOLUME_ONLY);
}

describe('the default of consumeEvent', () => {
  test.each([
    ['is on for a key that the phone can imitate', 'long VOLUME_DOWN', [true]],
    ['is on for a single Short key, which always fires', 'BUTTON_A', [true]],
    ['is off for a Long key that the phone cannot imitate', 'long BUTTON_A', [false]],
    ['is off for a press count', 'BUTTON_A x3', [false]],
    ['is off for all but the last step of a sequence', 'A, B, C', [false, false, true]],
    ['is off for keys held together', 'A & B', [false, false]],
    ['is on for a shortcut with a modifier', 'CTRL_LEFT & K', [true, true]],
    ['is on for a floating button', 'long button:play', [true]],
  ])('%s', (_title, notation, expected) => {
    expect(getConsumeDefaults(notation)).toEqual(expected);
  });

  test.each([
    ['long A', 'EVERYWHERE', true],
    ['long A', 'TEXT_FIELDS', false],
    ['long scan:250', 'EVERYWHERE', false],
  ])('for %s, with other keys imitated %s, is %s', (notation, otherKeys, expected) => {
    expect(getConsumeDefaults(notation, { keyCodes: [], otherKeys })).toEqual([expected]);
  });

  test('turns on again when the key no longer needs giving back', () => {
    const longTrigger = editFirstKey(parseTrigger('BUTTON_A'), setClickType, 'LONG');
    const shortTrigger = editFirstKey(longTrigger, setClickType, 'SHORT');
    expect([longTrigger, shortTrigger].map(({ keys }) => keys[0].consumeEvent)).toEqual([
      false,
      true,
    ]);
  });

  test("does not override the user's choice", () => {
    const longTrigger = editFirstKey(parseTrigger('BUTTON_A'), setClickType, 'LONG');
    const consumingTrigger = editFirstKey(longTrigger, updateKey, { consumeEvent: true });
    expect(editFirstKey(consumingTrigger, setClickType, 'DOUBLE').keys[0].consumeEvent).toBe(true);
  });
});

describe("a key's note", () => {
  function getFirstKeyNote(notation, { consumeEvent = true, keyMaps = [] } = {}) {
    const draft = buildNamedKeyMap('Draft', notation);
    draft.trigger.keys[0].consumeEvent = consumeEvent;
    return getKeyNote(draft, draft.trigger.keys[0], keyMaps, VOLUME_ONLY);
  }

  test.each([
    ['long VOLUME_DOWN', 'A short press still lowers the volume.'],
    ['double VOLUME_UP', 'A single press still raises the volume.'],
    ['VOLUME_UP', 'While this key map applies, the key no longer raises the volume.'],
  ])('for %s reads "%s"', (notation, text) => {
    expect(getFirstKeyNote(notation)).toEqual({ text, isWarning: false });
  });

  test('names the key map that takes the short press', () => {
    const keyMaps = [buildNamedKeyMap('Next page', 'VOLUME_DOWN')];
    expect(getFirstKeyNote('long VOLUME_DOWN', { keyMaps }).text).toBe(
      'A short press runs “Next page”.',
    );
  });

  test('explains why a key is not consumed', () => {
    expect(getFirstKeyNote('long BUTTON_A', { consumeEvent: false }).text).toBe(
      "This phone can't give this key back, so every press also does its normal job.",
    );
  });

  test('warns that consuming the key loses presses', () => {
    expect(getFirstKeyNote('long BUTTON_A')).toEqual({
      text: expect.stringContaining('is lost'),
      isWarning: true,
    });
  });

  test('is absent for a floating button, which has no normal function', () => {
    expect(getFirstKeyNote('long button:play')).toBeUndefined();
  });
});

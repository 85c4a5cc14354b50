import {
  getKeyCodeByName,
  getKeyDefinition,
  getKeyName,
  KEY_DEFINITIONS,
} from '../../services/keys/catalogue';
import { KEY_CODES } from '../../services/keys/keyCodes';
import { searchKeys } from '../../services/keys/searchKeys';

const LAST_API_36_KEY_CODE = 337;
const androidKeys = KEY_DEFINITIONS.filter((key) => key.keyCode !== 0);

describe('the key catalogue', () => {
  test('holds each key code of API 36 exactly once', () => {
    const keyCodes = androidKeys.map((key) => key.keyCode).sort((first, second) => first - second);
    expect(keyCodes).toEqual(Array.from({ length: LAST_API_36_KEY_CODE }, (_, index) => index + 1));
  });

  test('gives no two keys the same plain name', () => {
    expect(new Set(KEY_DEFINITIONS.map((key) => key.name)).size).toBe(KEY_DEFINITIONS.length);
  });

  test('gives no two keys the same Android name', () => {
    expect(new Set(androidKeys.map((key) => key.androidName)).size).toBe(androidKeys.length);
  });

  test.each([
    ...Object.entries(KEY_CODES),
    ['0', 7],
    ['9', 16],
    ['A', 29],
    ['Z', 54],
    ['BUTTON_A', 96],
    ['F12', 142],
    ['NUMPAD_9', 153],
    ['BUTTON_16', 203],
    ['EMOJI_PICKER', 317],
    ['F13', 326],
    ['keycode_volume_down', 25],
  ])('maps the name %s to key code %i', (androidName, keyCode) => {
    expect(getKeyCodeByName(androidName)).toBe(keyCode);
  });

  test('has no key code for an unknown name', () => {
    expect(getKeyCodeByName('VOLUME_SIDEWAYS')).toBeUndefined();
  });

  test('names the volume key in plain words and on its cap', () => {
    expect(getKeyDefinition(25)).toMatchObject({ name: 'Volume down', capText: 'Vol -' });
  });

  test.each([
    [219, undefined, 'Side key'],
    [1082, undefined, 'Key 1082'],
    [0, 250, 'Extra button 250'],
    [0, 274, 'Middle mouse button'],
    [0, undefined, 'Unknown key'],
    [25, 274, 'Volume down'],
  ])('names key code %i with scan code %s "%s"', (keyCode, scanCode, expectedName) => {
    expect(getKeyName(keyCode, scanCode)).toBe(expectedName);
  });
});

describe('searchKeys', () => {
  test.each([
    ['vol do', 'Volume down'],
    ['  VOLUME UP ', 'Volume up'],
    ['KEYCODE_DEL', 'Backspace'],
    ['a', 'A'],
    ['f1', 'F1'],
    ['7', '7'],
    ['25', 'Volume down'],
    ['/', 'Slash'],
    ['dpad up', 'D-pad up'],
    ['arrow left', 'D-pad left'],
    ['bixby', 'Side key'],
  ])('ranks the key first that "%s" means', (query, expectedName) => {
    expect(searchKeys(query)[0].name).toBe(expectedName);
  });

  test('keeps to the chosen group', () => {
    expect(searchKeys('a', 'Gamepad')[0].name).toBe('Button A');
  });

  test('lists every key for an empty query', () => {
    expect(searchKeys(' ')).toEqual(KEY_DEFINITIONS);
  });

  test.each(['zzzz', '???'])('finds nothing for "%s"', (query) => {
    expect(searchKeys(query)).toEqual([]);
  });
});

import {
  ACTION_DEFINITIONS,
  ACTION_TYPES,
  isActionSupported,
} from '../../services/actions/registry';
import { searchActions } from '../../services/actions/search';

function searchTypes(query, category) {
  return searchActions(query, category).map(({ type }) => type);
}

test.each([
  ['torch', 'FLASHLIGHT'],
  ['  FLASH ', 'FLASHLIGHT'],
  ['flashlihgt', 'FLASHLIGHT'],
  ['please turn torch on', 'FLASHLIGHT'],
  ['next song', 'MEDIA_NEXT'],
  ['louder', 'VOLUME_UP'],
  ['screen shot', 'SCREENSHOT'],
  ['scrennshot', 'SCREENSHOT'],
  ['key event', 'KEY_EVENT'],
  ['url', 'OPEN_URL'],
  ['dnd', 'DND'],
])('"%s" finds %s first', (query, type) => {
  expect(searchTypes(query)[0]).toBe(type);
});

test("every action's own label finds it first", () => {
  expect(ACTION_DEFINITIONS.map(({ label }) => searchTypes(label)[0])).toEqual(ACTION_TYPES);
});

test.each(['wifi', 'Wi-Fi', 'wi fi'])('"%s" finds the Wi-Fi panel', (query) => {
  expect(searchTypes(query)).toContain('CONNECTIVITY_PANEL');
});

test('a correctly spelt word finds no similar words', () => {
  expect(searchTypes('torch')).toEqual(['FLASHLIGHT', 'FLASHLIGHT_LEVEL']);
});

test('a blank query lists the catalogue in order', () => {
  expect(searchTypes(' ')).toEqual(ACTION_TYPES);
});

test('a category narrows the matches', () => {
  expect(searchTypes('mute', 'Accessibility')).toEqual(['SR_MUTE']);
});

test.each(['xylophone', '(*'])('"%s" finds nothing', (query) => {
  expect(searchTypes(query)).toEqual([]);
});

test('on Android 15, "wifi" ranks the unsupported actions after the supported ones', () => {
  const isSupported = ({ type }) => isActionSupported(type, 35);
  const supportFlags = searchActions('wifi', undefined, isSupported).map(isSupported);
  expect(supportFlags.indexOf(false)).toBe(supportFlags.lastIndexOf(true) + 1);
});

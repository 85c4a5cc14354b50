import {
  duplicateKeyMaps,
  restoreKeyMaps,
  setKeyMapsEnabled,
} from '../../services/keyMaps/keyMapList';
import { buildAction, buildAppData, buildKeyMap } from '../support/builders';

const buildList = (...names) =>
  buildAppData(names.map((name) => buildKeyMap({ id: name, name }))).keyMaps;
const listNamesAndUids = (keyMaps) => keyMaps.map(({ name, uid }) => `${uid} ${name}`);

test('disabling changes only the chosen key maps', () => {
  const keyMaps = buildList('A', 'B');
  const [first, second] = setKeyMapsEnabled(keyMaps, new Set(['A']), false);
  expect(first.enabled).toBe(false);
  expect(second).toBe(keyMaps[1]);
});

test('a copy follows its original, and uids keep increasing', () => {
  const result = duplicateKeyMaps(buildList('A', 'B'), new Set(['A']));
  expect(listNamesAndUids(result)).toEqual(['0 A', '1 A copy', '2 B']);
});

test('a copy is disabled', () => {
  const [, copy] = duplicateKeyMaps(buildList('A'), new Set(['A']));
  expect(copy.enabled).toBe(false);
});

test('a copy shares no id with its original', () => {
  const original = buildKeyMap({ id: 'A', constraints: [{ type: 'SCREEN_ON' }] });
  const ids = duplicateKeyMaps([original], new Set(['A']))
    .flatMap((keyMap) => [keyMap, ...keyMap.trigger.keys, ...keyMap.actions, ...keyMap.constraints])
    .map(({ id }) => id);
  expect(new Set(ids).size).toBe(8);
});

test("key maps that are duplicated together refer to each other's copies", () => {
  const caller = buildKeyMap({
    id: 'A',
    actions: [buildAction('RUN_KEYMAP', { keyMapIds: ['B'] })],
  });
  const [, callerCopy, , targetCopy] = duplicateKeyMaps(
    [caller, buildKeyMap({ id: 'B' })],
    new Set(['A', 'B']),
  );
  expect(callerCopy.actions[0].params.keyMapIds).toEqual([targetCopy.id]);
});

test('restored key maps return to their positions', () => {
  const [first, second, third] = buildList('A', 'B', 'C');
  expect(restoreKeyMaps([second], [first, third])).toEqual([first, second, third]);
});

test('a restored key map precedes a newer one that took its uid', () => {
  expect(listNamesAndUids(restoreKeyMaps(buildList('New'), buildList('Old')))).toEqual([
    '0 Old',
    '1 New',
  ]);
});

test('a key map whose id exists again is not restored twice', () => {
  expect(restoreKeyMaps(buildList('A'), buildList('A'))).toHaveLength(1);
});

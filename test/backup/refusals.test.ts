import { strToU8, zipSync } from 'fflate';

import { readBackupFile } from '../../services/backup/readBackup';
import { TEST_CONTEXT } from '../support/builders';
import { readContents, readEditedBackup, readFixtureText } from './support';

const text = readFixtureText('backup.json');
const zipBytes = zipSync({ 'data.json': strToU8(text) });

/** `path` is dot-separated, as in "keyMaps.0.name". */
function readWithValue(path, value) {
  const keys = path.split('.');
  return readEditedBackup((json) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], json)[keys.at(-1)] = value;
  });
}

test.each([
  ['an empty file', ' \n', 'The file is empty.'],
  ['truncated JSON', text.slice(0, 500), "The file isn't valid JSON"],
  ['JSON null', 'null', 'no version number'],
  ["another app's JSON", '{"bookmarks":[]}', 'no version number'],
  ['Latin-1 text', Buffer.from('{"name":"Grüße"}', 'latin1'), 'save it again as UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${text}`, 'utf16le'), 'save it again as UTF-8'],
  ['a truncated zip', zipBytes.slice(0, 500), 'damaged or incomplete'],
  ['a zip with no JSON', zipSync({ 'photo.png': strToU8('?') }), 'no data.json'],
  [
    'a zip with two backups',
    zipSync({ 'a.json': strToU8(text), 'b.json': strToU8(text) }),
    'choose one',
  ],
])('%s is refused with its cause', (_, contents, expectedCause) => {
  expect(readContents(contents)).toEqual({
    ok: false,
    cause: expect.stringContaining(expectedCause),
  });
});

test.each([
  ['version', 2, "The file's version is 2, but must be the number 1. Update Knurl."],
  ['version', '1', "The file's version is “1”, but must be the number 1."],
  ['layouts', undefined, 'The field “layouts” is missing.'],
  [
    'keyMaps.0.trigger.longPressMs',
    5001,
    'Key map 1 “Flashlight”: long-press delay (longPressMs) is 5001, but must be from 100 to 5,000.',
  ],
  [
    'keyMaps.0.trigger.pressCount',
    1.5,
    'Key map 1 “Flashlight”: press count (pressCount) is 1.5, but must be a whole number.',
  ],
  [
    'keyMaps.0.trigger.keys.0.clickType',
    'TRIPLE',
    'Key map 1 “Flashlight”, key 1: click type (clickType) is “TRIPLE”, but must be SHORT, LONG or DOUBLE.',
  ],
  [
    'keyMaps.4.enabled',
    'yes',
    'Key map 5: the field “enabled” is “yes”, but must be true or false.',
  ],
  ['keyMaps.4.id', '', 'Key map 5: the field “id” is empty.'],
  [
    'keyMaps.4.actions',
    [],
    'Key map 5: the field “actions” has 0 actions, but must have at least 1.',
  ],
  [
    'keyMaps.4.actions.1.delayAfterMs',
    -1,
    'Key map 5, action 2: delay (delayAfterMs) is -1, but must be from 0 to 60,000.',
  ],
  [
    'keyMaps.4.actions.0.type',
    'TELEPORT',
    "Key map 5, action 1: the field “type” is “TELEPORT”, which this version of Knurl doesn't know.",
  ],
  [
    'keyMaps.1.actions.1.params.ms',
    0,
    'Key map 2 “Collect rewards”, action 2: the field “params.ms” is 0. Enter a whole number from 1 to 60,000.',
  ],
  [
    'keyMaps.1.constraints.0.packageName',
    null,
    'Key map 2 “Collect rewards”, constraint 1: app (packageName) is missing.',
  ],
  [
    'keyMaps.4.actions.0.params',
    'none',
    'Key map 5, action 1: the field “params” is “none”, but must be a group of fields.',
  ],
  [
    'keyMaps.4.actions.0.params',
    [],
    'Key map 5, action 1: the field “params” is a list, but must be a group of fields.',
  ],
  ['keyMaps.1', 7, 'Key map 2 is 7, but must be a group of fields.'],
  [
    'layouts.0.buttons.1.opacity',
    0.1,
    'Layout 1 “Reading”, button 2: the field “opacity” is 0.1, but must be from 0.2 to 1.',
  ],
  [
    'settings.defaultDelayMs',
    60001,
    'Default delay (defaultDelayMs) is 60001, but must be from 0 to 60,000.',
  ],
])('%s set to %j names the record, the field and what is allowed', (path, value, cause) => {
  expect(readWithValue(path, value)).toEqual({ ok: false, cause });
});

describe('limits', () => {
  describe.each([
    [1000, 'key maps', (json) => json.keyMaps],
    [100, 'actions', (json) => json.keyMaps[0].actions],
    [10, 'keys', (json) => json.keyMaps[4].trigger.keys],
    [50, 'layouts', (json) => json.layouts],
    [30, 'buttons', (json) => json.layouts[0].buttons],
  ])('%d %s', (limit, elementName, getList) => {
    function readWithLength(length) {
      return readEditedBackup((json) => {
        const list = getList(json);
        while (list.length < length) list.push(list[0]);
      });
    }

    test('are accepted', () => {
      expect(readWithLength(limit).ok).toBe(true);
    });

    test('and one more are refused', () => {
      expect(readWithLength(limit + 1).cause).toContain(
        `${elementName}, but must have at most ${limit.toLocaleString('en-US')}.`,
      );
    });
  });

  test('key maps over 1.8 MB are refused', () => {
    expect(readWithValue('keyMaps.0.name', 'a'.repeat(1_800_000)).cause).toContain(
      'may take 1.8 MB',
    );
  });

  function padToSize(sizeBytes) {
    return Buffer.from(text + ' '.repeat(sizeBytes - Buffer.byteLength(text)));
  }

  test('a file of exactly 10 MB is accepted', () => {
    expect(readContents(padToSize(10_000_000)).ok).toBe(true);
  });

  test('a file one byte over 10 MB is refused', () => {
    expect(readContents(padToSize(10_000_001)).cause).toBe(
      'The file is 10.1 MB, and the limit is 10 MB.',
    );
  });

  test('an oversized file is refused without being read', async () => {
    const file = { name: 'film.mp4', sizeBytes: 2_000_000_000, readBytes: jest.fn() };

    expect((await readBackupFile(file, TEST_CONTEXT)).ok).toBe(false);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a zip bomb that understates its size is refused before its end is reached', () => {
    const UNCOMPRESSED_SIZE_OFFSET = 22;
    const bomb = Buffer.from(zipSync({ 'data.json': new Uint8Array(30_000_000) }));
    bomb.writeUInt32LE(100, UNCOMPRESSED_SIZE_OFFSET);

    // With the end cut off, a reader that inflated everything would report a damaged file.
    expect(readContents(bomb.subarray(0, -2000)).cause).toBe(
      'The zip file unpacks to more than the limit of 10 MB.',
    );
  });
});

test('a file that cannot be read is refused', async () => {
  const file = { name: 'backup.json', readBytes: () => Promise.reject(new Error('EIO')) };

  expect((await readBackupFile(file, TEST_CONTEXT)).cause).toContain("couldn't be read");
});

import { strToU8, zipSync } from 'fflate';

import { loadBackupJson, readContents, readEditedBackup, readFixtureText } from './support';

const text = readFixtureText('backup.json');
const { keyMaps, layouts, settings } = loadBackupJson();

function rewriteObjects(rewriteEntries) {
  return JSON.stringify(loadBackupJson(), (_, value) =>
    typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(rewriteEntries(Object.entries(value)))
      : value,
  );
}

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['no indentation', JSON.stringify(loadBackupJson())],
  ['tab indentation', JSON.stringify(loadBackupJson(), null, '\t')],
  ['reversed key order', rewriteObjects((entries) => entries.reverse())],
  ['a "__proto__" field', text.replace('{', '{"__proto__":{"version":2},')],
  ['"any" typed for a device', text.replaceAll('"ANY"', '" any "')],
  ['a space between date and time', text.replaceAll('04T09', '04 09')],
  ['a zip around it', zipSync({ 'backups/knurl.json': strToU8(text) })],
  [
    'macOS metadata in its zip',
    zipSync({ '__MACOSX/._a.json': strToU8('?'), 'a.json': strToU8(text) }),
  ],
])('a file with %s gives the same data', (_, contents) => {
  expect(readContents(contents).backup).toEqual(
    expect.objectContaining({ keyMaps, layouts, settings, notes: [] }),
  );
});

test('a file with unknown fields gives the same data', () => {
  const contents = rewriteObjects((entries) => [...entries, ['comment', 'mine']]);

  expect(readContents(contents).backup).toEqual(
    expect.objectContaining({ keyMaps, layouts, settings }),
  );
});

test('null in an optional field counts as absent', () => {
  const { backup } = readEditedBackup(({ keyMaps: [keyMap] }) => {
    keyMap.loop = null;
    keyMap.trigger.parallelWindowMs = null;
    keyMap.actions[0].repeatLimit = null;
    Object.assign(keyMap.trigger.keys[0], { floatingButtonId: null, deviceName: null });
  });

  expect(backup.keyMaps).toEqual(keyMaps);
});

test('an export date in another form does not refuse the file', () => {
  expect(readEditedBackup((json) => (json.exportedAt = 1799236800000)).backup.keyMaps).toEqual(
    keyMaps,
  );
});

test('a UTC offset with no colon is stored in the ISO form', () => {
  const { backup } = readEditedBackup(
    (json) => (json.keyMaps[0].createdAt = '2027-01-04T14:30:00+0530'),
  );

  expect(backup.keyMaps[0].createdAt).toBe('2027-01-04T14:30:00+05:30');
});

describe('order', () => {
  test('key maps are sorted by uid', () => {
    expect(readEditedBackup((json) => json.keyMaps.reverse()).backup.keyMaps).toEqual(keyMaps);
  });

  test('key maps with equal uids keep the order of the file', () => {
    const { backup } = readEditedBackup((json) =>
      json.keyMaps.forEach((keyMap) => (keyMap.uid = 7)),
    );

    expect(backup.keyMaps).toEqual(keyMaps);
  });

  test('a uid that leaves no room for another key map is renumbered', () => {
    const { backup } = readEditedBackup((json) => (json.keyMaps[4].uid = Number.MAX_SAFE_INTEGER));

    expect(backup.keyMaps).toEqual(keyMaps);
  });
});

describe('ids', () => {
  test('a key map that was pasted twice gets a second id', () => {
    const { backup } = readEditedBackup((json) =>
      json.keyMaps.push({ ...json.keyMaps[1], uid: 5 }),
    );

    expect(new Set(backup.keyMaps.map(({ id }) => id)).size).toBe(6);
  });

  test('an action that was pasted twice gets a second id', () => {
    const { backup } = readEditedBackup(({ keyMaps: [{ actions }] }) => actions.push(actions[0]));

    expect(new Set(backup.keyMaps[0].actions.map(({ id }) => id)).size).toBe(2);
  });

  test('a button belongs to the layout that holds it, whatever its layoutId', () => {
    const { backup } = readEditedBackup((json) => (json.layouts[0].buttons[0].layoutId = 'other'));

    expect(backup.layouts).toEqual(layouts);
  });
});

test.each([
  [
    'a missing button',
    'page-down',
    'floating button is missing',
    (json) => json.layouts[0].buttons.pop(),
  ],
  [
    'an id that two buttons share',
    'page-down',
    'several floating buttons',
    (json) => (json.layouts[0].buttons[0].id = 'down'),
  ],
  [
    'a count with Long',
    'torch',
    'only with a single Short key',
    (json) => (json.keyMaps[0].trigger.pressCount = 2),
  ],
  [
    'a parallel Double',
    'rewards',
    "can't use a double press",
    (json) => (json.keyMaps[1].trigger.keys[0].clickType = 'DOUBLE'),
  ],
  [
    "a tap beyond this phone's screen",
    'rewards',
    'Tap: ',
    (json) => (json.keyMaps[1].actions[0].params = { x: 5000, y: 10 }),
  ],
])('a key map with %s arrives switched off, with the reason', (_, keyMapId, reason, editJson) => {
  const { backup } = readEditedBackup(editJson);

  expect(backup.keyMaps.find(({ id }) => id === keyMapId).enabled).toBe(false);
  expect(backup.notes).toMatchObject([
    { kind: 'SWITCHED_OFF', keyMapId, message: expect.stringContaining(reason) },
  ]);
});

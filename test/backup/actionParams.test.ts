import { readEditedBackup } from './support';

/** Reads a file whose only key map, "Mine", has one action for each `[type, params]`. */
function readActions(entries, editJson = () => {}) {
  return readEditedBackup((json) => {
    const [keyMap] = json.keyMaps;
    const actions = entries.map(([type, params], index) => ({
      ...keyMap.actions[0],
      id: `action-${index}`,
      type,
      params,
    }));
    json.keyMaps = [{ ...keyMap, id: 'mine', name: 'Mine', enabled: true, actions }];
    editJson(json);
  });
}

test('an ignored param gets a note that names the map, the action and its params', () => {
  const { backup } = readActions([
    ['BACK', null],
    ['WAIT', { seconds: 5 }],
  ]);

  expect(backup.notes).toEqual([
    {
      kind: 'CHANGED',
      subject: 'Mine',
      keyMapId: 'mine',
      message: 'Action 2, Wait: ignored “seconds”. It takes ms.',
    },
  ]);
});

test('a key map with an ignored param stays enabled', () => {
  expect(readActions([['WAIT', { seconds: 5 }]]).backup.keyMaps[0].enabled).toBe(true);
});

test('a note lists five ignored names and counts the rest', () => {
  const params = Object.fromEntries([...'abcdefg'].map((name) => [name, 1]));

  expect(readActions([['BACK', params]]).backup.notes[0].message).toBe(
    'Action 1, Back: ignored “a”, “b”, “c”, “d”, “e” and 2 more. It takes no params.',
  );
});

test('the notes of a key map list three actions and count the rest', () => {
  const { notes } = readActions(Array(100).fill(['BACK', { a: 1 }])).backup;

  expect(notes.slice(3).map(({ message }) => message)).toEqual([
    'Params were also ignored in 97 later actions.',
  ]);
});

test('a note is not attached to another key map that has the same id', () => {
  const { backup } = readActions([['BACK', { a: 1 }]], ({ keyMaps }) => {
    const actions = [{ ...keyMaps[0].actions[0], params: {} }];
    keyMaps.unshift({ ...keyMaps[0], name: 'Other', actions });
  });

  expect(backup.notes).toMatchObject([{ subject: 'Mine', keyMapId: undefined }]);
});

test('the layout id "ALL" means all layouts', () => {
  const { backup } = readActions([['LAYOUT_VISIBLE', { layoutId: 'ALL', mode: 'ON' }]]);

  expect(backup.keyMaps[0].actions[0].params).toStrictEqual({ mode: 'ON' });
});

test('the layout id "ALL" stays if a layout has that id', () => {
  const { backup } = readActions([['LAYOUT_VISIBLE', { layoutId: 'ALL' }]], ({ layouts }) => {
    layouts[0].id = 'ALL';
  });

  expect(backup.keyMaps[0].actions[0].params.layoutId).toBe('ALL');
});

test.each([
  ['WAIT', { durationMs: 'long' }, '“params.ms” is “long”, but must be a number'],
  ['RINGER_MODE', { modes: 'LOUD' }, 'is “LOUD”, but must be NORMAL, VIBRATE or SILENT'],
  ['OPEN_APP', null, '“params.packageName” is missing'],
])('the refusal of %s with %j says %s', (type, params, expected) => {
  expect(readActions([[type, params]]).cause).toContain(expected);
});

import {
  importKeyMapperBackup,
  isKeyMapperBackup,
} from '../../services/backup/keyMapper/importKeyMapperBackup';
import fixture from '../fixtures/key-mapper-22.json';
import { TEST_CONTEXT } from '../support/builders';
import {
  buildSourceAction,
  buildSourceButton,
  buildSourceKey,
  buildSourceKeyMap,
  importFile,
} from './sourceBuilders';

describe('a whole file', () => {
  test('a Key Mapper file is told apart from other JSON', () => {
    expect(isKeyMapperBackup(fixture)).toBe(true);
    expect(
      [{ version: 1, keyMaps: [] }, [], null, 'keymap_list'].filter(isKeyMapperBackup),
    ).toEqual([]);
  });

  test('key maps keep their ids and their order', () => {
    const { keyMaps } = importKeyMapperBackup(fixture, TEST_CONTEXT);
    expect(keyMaps.map(({ id, uid, enabled }) => [id, uid, enabled])).toEqual([
      ['skip-track', 0, true],
      ['rapid-tap', 1, true],
      ['torch', 2, true],
      ['folded', 3, false],
    ]);
  });

  test('a note names its key map by action and trigger', () => {
    expect(importKeyMapperBackup(fixture, TEST_CONTEXT).notes).toContainEqual({
      kind: 'SWITCHED_OFF',
      subject: 'Type text (Volume down)',
      keyMapId: 'folded',
      message: expect.stringContaining('hinge'),
    });
  });

  test.each([13, 22])('database version %i is read', (version) => {
    expect(importFile({ keymap_db_version: version }).ok).toBe(true);
  });

  test.each([undefined, 12])('database version %s asks for a fresh export', (version) => {
    expect(importFile({ keymap_db_version: version }).cause).toContain('export it again');
  });

  test('a newer database version is refused', () => {
    expect(importFile({ keymap_db_version: 23 }).cause).toContain('version 23');
  });

  test('a damaged top-level field refuses the file and is named', () => {
    expect(importFile({ keymap_list: {} }).cause).toContain('keymap_list');
  });

  test('1,000 key maps are imported and 1,001 are refused', () => {
    const importKeyMaps = (length) =>
      importFile({ keymap_list: Array.from({ length }, () => buildSourceKeyMap()) });
    expect(importKeyMaps(1000).keyMaps).toHaveLength(1000);
    expect(importKeyMaps(1001).cause).toContain('at most 1,000');
  });

  test.each([
    ['no key', { trigger: { keys: [] } }],
    ['no action', { actionList: [null] }],
    ['trigger.keys.clickType', { trigger: { keys: [buildSourceKey({ clickType: 7 })] } }],
  ])('a key map is left out, and the next one kept, for "%s"', (reason, overrides) => {
    const { keyMaps, notes } = importFile({
      keymap_list: [buildSourceKeyMap(overrides), buildSourceKeyMap({ uid: 'kept' })],
    });
    expect(keyMaps.map(({ id }) => id)).toEqual(['kept']);
    expect(notes).toEqual([
      {
        kind: 'LEFT_OUT',
        subject: 'Key map 1 in the file',
        message: expect.stringContaining(reason),
      },
    ]);
  });

  test('key maps that expand beyond the storage limit are refused', () => {
    const actionList = [
      buildSourceAction('TEXT_BLOCK', 'a'.repeat(10_000), { extra_multiplier: '20' }),
    ];
    const importCopies = (count) =>
      importFile({ keymap_list: Array(count).fill(buildSourceKeyMap({ actionList })) });
    expect(importCopies(8).ok).toBe(true);
    expect(importCopies(9).cause).toContain('1.8 MB');
  });

  test('a disabled key map stays disabled without a note', () => {
    expect(importFile({ keymap_list: [buildSourceKeyMap({ isEnabled: false })] })).toMatchObject({
      keyMaps: [{ enabled: false }],
      notes: [],
    });
  });

  test('version 13 fingerprint maps become key maps unless empty or already converted', () => {
    const actionList = [buildSourceAction('SYSTEM_ACTION', 'go_home')];
    const { keyMaps } = importFile({
      keymap_db_version: 13,
      fingerprint_map_list: [
        { id: 0, enabled: true, flags: 0, action_list: [] },
        { id: 1, enabled: true, flags: 1, action_list: actionList },
        { id: 2, enabled: true, flags: 4, action_list: actionList },
      ],
    });
    expect(keyMaps).toMatchObject([
      {
        enabled: true,
        trigger: { vibrate: true, keys: [{ source: 'FINGERPRINT', fingerprintGesture: 'UP' }] },
        actions: [{ type: 'HOME' }],
      },
    ]);
  });
});

describe('floating layouts', () => {
  const importButtons = (...buttons) =>
    importFile({ floating_layouts: [{ uid: 'layout', name: 'Game' }], floating_buttons: buttons });

  test('a position becomes a fraction of the stored display', () => {
    expect(importButtons(buildSourceButton()).layouts).toMatchObject([
      {
        id: 'layout',
        name: 'Game',
        buttons: [{ id: 'button', label: 'Go', xPct: 0.25, yPct: 0.75, sizeDp: 48, opacity: 0.5 }],
      },
    ]);
  });

  test.each([
    [{ buttonSize: 31 }, { sizeDp: 32 }, '31 dp'],
    [{ background_opacity: 0.1 }, { opacity: 0.2 }, 'opacity'],
    [{ text: '🎮'.repeat(21) }, { label: '🎮'.repeat(20) }, '20 characters'],
  ])('%j is clamped and reported', (overrides, expected, message) => {
    const { layouts, notes } = importButtons(buildSourceButton(overrides));
    expect(layouts[0].buttons[0]).toMatchObject(expected);
    expect(notes).toContainEqual({
      kind: 'CHANGED',
      subject: 'Game',
      message: expect.stringContaining(message),
    });
  });

  test('a button whose layout is missing gets a layout', () => {
    expect(importFile({ floating_buttons: [buildSourceButton()] }).layouts).toMatchObject([
      { id: 'layout', buttons: [{ id: 'button' }] },
    ]);
  });

  test('a 31st button is left out and reported', () => {
    const { layouts, notes } = importButtons(
      ...Array.from({ length: 31 }, (_, index) => buildSourceButton({ uid: `button-${index}` })),
    );
    expect(layouts[0].buttons).toHaveLength(30);
    expect(notes).toContainEqual(expect.objectContaining({ kind: 'LEFT_OUT', subject: 'Game' }));
  });
});

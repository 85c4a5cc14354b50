import { applyBackup, mergeBackup } from '../../services/backup/applyBackup';
import { serializeBackup } from '../../services/backup/writeBackup';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKey,
  buildKeyMap,
  buildLayout,
} from '../support/builders';
import { readContents, readFixtureText } from './support';

const CHARGING = { type: 'CHARGING' };
const LOCKED = { type: 'LOCKED' };
const PARALLEL = { mode: 'PARALLEL' };

function exportAndRead(data) {
  return readContents(serializeBackup(data, new Date(0))).backup;
}

function getSwitchesAfterMerge(ownData, fileData) {
  return mergeBackup(ownData, exportAndRead(fileData)).data.keyMaps.map(({ enabled }) => enabled);
}

const buildData = (keyMapOptions = {}) => buildAppData([buildKeyMap(keyMapOptions)]);

function buildButtonData(buttonId, buttonOverrides = {}) {
  const layout = buildLayout('layout', [buildButton(buttonId, buttonOverrides)]);
  return buildAppData([buildKeyMap({ keys: [`button:${buttonId}`] })], [layout]);
}

test.each([
  ['is identical', { id: 'torch' }, { id: 'torch' }],
  ['has another id and name', {}, { name: 'Torch' }],
  ['has other timings', {}, { trigger: { longPressMs: 800 } }],
  ['is an earlier version', { id: 'torch' }, { id: 'torch', constraints: [CHARGING] }],
  [
    'lists its constraints in another order',
    { constraints: [CHARGING, LOCKED] },
    { constraints: [LOCKED, CHARGING] },
  ],
  [
    'lists its parallel keys in another order',
    { keys: ['A', 'B'], trigger: PARALLEL },
    { keys: ['B', 'A'], trigger: PARALLEL },
  ],
])('Merge disables a copy that %s', (_, own, imported) => {
  expect(getSwitchesAfterMerge(buildData(own), buildData(imported))).toEqual([true, false]);
});

test.each([
  ['the same id and another key', { id: 'torch' }, { id: 'torch', keys: ['VOLUME_UP'] }],
  ['another click type', {}, { keys: [buildKey('VOLUME_DOWN', { clickType: 'LONG' })] }],
  ['another press count', {}, { trigger: { pressCount: 3 } }],
  ['another order of steps', { keys: ['A', 'B'] }, { keys: ['B', 'A'] }],
  ['another trigger mode', { keys: ['A', 'B'] }, { keys: ['A', 'B'], trigger: PARALLEL }],
  ['other params', {}, { actions: [buildAction('FLASHLIGHT', { lens: 'FRONT' })] }],
  ['another constraint', { constraints: [CHARGING] }, { constraints: [LOCKED] }],
])('Merge keeps a key map enabled that has %s', (_, own, imported) => {
  expect(getSwitchesAfterMerge(buildData(own), buildData(imported))).toEqual([true, true]);
});

test('Merge disables the copy of a key map that the user has disabled', () => {
  expect(getSwitchesAfterMerge(buildData({ enabled: false }), buildData())).toEqual([false, false]);
});

test('Merge disables a copy whose floating button would cover the original', () => {
  expect(getSwitchesAfterMerge(buildButtonData('a'), buildButtonData('b'))).toEqual([true, false]);
});

test('Merge keeps a key map enabled whose floating button shares only its id', () => {
  const fileData = buildButtonData('a', { xPct: 0.1 });
  expect(getSwitchesAfterMerge(buildButtonData('a'), fileData)).toEqual([true, true]);
});

test('Merge disables a new key map that would enable a copy', () => {
  const torch = buildKeyMap();
  const actions = [buildAction('KEYMAP_ENABLE', { keyMapId: torch.id })];
  const fileData = buildAppData([torch, buildKeyMap({ keys: ['VOLUME_UP'], actions })]);
  expect(getSwitchesAfterMerge(buildAppData([torch]), fileData)).toEqual([true, false, false]);
});

test('a disabled copy has a note under its new id', () => {
  const ownData = buildData();
  const { imported } = mergeBackup(ownData, exportAndRead(ownData));
  expect(imported.notes).toMatchObject([
    { kind: 'SWITCHED_OFF', keyMapId: imported.keyMaps[0].id },
  ]);
});

test.each([
  ['Knurl', 'backup.json'],
  ['Key Mapper', '../key-mapper-22.json'],
])('a second Merge of a %s backup enables no key map', (_, fileName) => {
  const readFile = () => readContents(readFixtureText(fileName)).backup;
  const { data } = mergeBackup(buildAppData(), readFile());

  const { imported } = mergeBackup(data, readFile());

  expect(imported.keyMaps.filter(({ enabled }) => enabled)).toEqual([]);
});

test('Replace disables nothing', () => {
  const ownData = buildData();
  expect(applyBackup(ownData, exportAndRead(ownData), 'REPLACE').data).toEqual(ownData);
});

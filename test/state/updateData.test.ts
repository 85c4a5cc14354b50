import { createDataStore, updateData } from '../../services/state/dataStore';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKey,
  buildKeyMap,
  buildLayout,
} from '../support/builders';

function applyChanges(initialData, changes) {
  const store = createDataStore({ data: initialData, unreadableSections: [], recoverableData: {} });
  const result = updateData(store, (data) => ({ ...data, ...changes }));
  return { result, data: store.getState().data };
}

function buildList(length, buildElement) {
  return Array.from({ length }, (_, index) => buildElement(String(index)));
}

test('deleting a layout disables only the key maps that use its buttons', () => {
  const initialData = buildAppData(
    [buildKeyMap({ keys: ['button:play'] }), buildKeyMap()],
    [buildLayout('reading', [buildButton('play')])],
  );

  const { data } = applyChanges(initialData, { layouts: [] });

  expect(data.keyMaps[0].enabled).toBe(false);
  expect(data.keyMaps[1]).toBe(initialData.keyMaps[1]);
});

test('a key map with a defective trigger cannot be enabled', () => {
  const keys = [buildKey('A', { clickType: 'LONG' })];
  const keyMap = buildKeyMap({ keys, trigger: { pressCount: 2 }, enabled: true });

  expect(applyChanges(buildAppData(), { keyMaps: [keyMap] }).data.keyMaps[0].enabled).toBe(false);
});

test('a value that storage could not read back is refused', () => {
  const keyMaps = [buildKeyMap({ trigger: { longPressMs: NaN } })];

  const { result, data } = applyChanges(buildAppData(), { keyMaps });

  expect(result.cause).toContain('long-press delay');
  expect(data.keyMaps).toEqual([]);
});

describe.each([
  [1000, 'at most 1,000 key maps', (count) => ({ keyMaps: buildList(count, () => buildKeyMap()) })],
  [
    100,
    'at most 100 actions',
    (count) => ({
      keyMaps: [buildKeyMap({ actions: buildList(count, () => buildAction('BACK')) })],
    }),
  ],
  [
    10,
    'at most 10 keys',
    (count) => ({ keyMaps: [buildKeyMap({ keys: buildList(count, () => 'A') })] }),
  ],
  [
    50,
    'at most 50 floating layouts',
    (count) => ({ layouts: buildList(count, (id) => buildLayout(id, [])) }),
  ],
  [
    30,
    'at most 30 buttons',
    (count) => ({ layouts: [buildLayout('pad', buildList(count, buildButton))] }),
  ],
])('the limit of %d, "%s"', (limit, expectedCause, buildChanges) => {
  test('can be reached', () => {
    expect(applyChanges(buildAppData(), buildChanges(limit)).result).toEqual({ ok: true });
  });

  test('refuses one more and changes nothing', () => {
    const { result, data } = applyChanges(buildAppData(), buildChanges(limit + 1));

    expect(result.cause).toContain(expectedCause);
    expect(data).toEqual(buildAppData());
  });
});

test('1,000 named key maps of two keys, three actions and a constraint fit', () => {
  const keyMaps = buildList(1000, (index) =>
    buildKeyMap({
      name: `Collect the daily rewards ${index}`,
      keys: ['BUTTON_L1', 'BUTTON_A'],
      actions: buildList(3, () => buildAction('OPEN_APP', { packageName: 'com.example.music' })),
      constraints: [{ type: 'APP_FOREGROUND', packageName: 'com.example.reader' }],
    }),
  );

  expect(applyChanges(buildAppData(), { keyMaps }).result).toEqual({ ok: true });
});

test('the 1.8 MB limit counts UTF-8 bytes, not characters', () => {
  const keyMaps = [buildKeyMap({ name: '灯'.repeat(600_000) })];

  expect(applyChanges(buildAppData(), { keyMaps }).result.cause).toBe(
    'All key maps together may take 1.8 MB, and these need 1.9 MB.',
  );
});

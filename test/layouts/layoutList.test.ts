import { createLayout, findLabelError } from '../../services/layouts/editLayout';
import {
  duplicateLayout,
  findKeyMapsControllingLayout,
  findKeyMapsUsingButtons,
  restoreLayout,
} from '../../services/layouts/layoutList';
import {
  buildAction,
  buildAppData,
  buildButton,
  buildKeyMap,
  buildLayout,
} from '../support/builders';

const reading = buildLayout('reading', [buildButton('play')], 'Reading');
const game = buildLayout('game', [buildButton('jump')], 'Game');

test('a new layout gets the first unused name', () => {
  expect(createLayout([buildLayout('first', [], 'Layout 1')]).name).toBe('Layout 2');
});

test('a label may have 20 emoji but not 21 characters', () => {
  expect(findLabelError('🎮'.repeat(20))).toBeUndefined();
  expect(findLabelError('a'.repeat(21))).toBe('Use at most 20 characters');
});

test('a copy follows its original', () => {
  expect(duplicateLayout([reading, game], reading).map(({ name }) => name)).toEqual([
    'Reading',
    'Reading copy',
    'Game',
  ]);
});

test("a copy's buttons have new ids and belong to the copy", () => {
  const [, copy] = duplicateLayout([reading], reading);
  expect(copy.buttons[0].id).not.toBe('play');
  expect(copy.buttons[0].layoutId).toBe(copy.id);
});

test('a key map uses a button that is any key of its trigger', () => {
  const sequence = buildKeyMap({ keys: ['A', 'button:play'] });
  expect(
    findKeyMapsUsingButtons([buildKeyMap({ keys: ['button:jump'] }), sequence], reading.buttons),
  ).toEqual([sequence]);
});

test('a key map controls the layout that its action names', () => {
  const toggle = buildKeyMap({ actions: [buildAction('LAYOUT_VISIBLE', { layoutId: 'reading' })] });
  expect(findKeyMapsControllingLayout([buildKeyMap(), toggle], 'reading')).toEqual([toggle]);
});

describe('undoing a deletion', () => {
  const previousData = buildAppData(
    [
      buildKeyMap({ id: 'was-enabled', keys: ['button:play'] }),
      buildKeyMap({ id: 'was-disabled', keys: ['button:play'], enabled: false }),
      buildKeyMap({ id: 'unrelated' }),
    ],
    [reading, game],
  );
  const laterData = buildAppData(
    previousData.keyMaps.map((keyMap) => ({ ...keyMap, enabled: false })),
    [game],
  );
  const restoredData = restoreLayout(laterData, previousData, 'reading');

  test('puts the layout back in its position', () => {
    expect(restoredData.layouts).toEqual([reading, game]);
  });

  test('enables only the key maps that the deletion disabled', () => {
    expect(restoredData.keyMaps.filter(({ enabled }) => enabled).map(({ id }) => id)).toEqual([
      'was-enabled',
    ]);
  });
});

import { openDraft } from '../../services/editor/openDraft';
import { describeMissingParts, findSaveError, storeDraft } from '../../services/editor/saveDraft';
import {
  buildAction,
  buildAppData,
  buildKey,
  buildKeyMap,
  TEST_CONTEXT,
} from '../support/builders';

const { screen } = TEST_CONTEXT;

function buildRunner(id, targetId) {
  return buildKeyMap({
    id,
    name: id,
    actions: [buildAction('RUN_KEYMAP', { keyMapIds: [targetId] })],
  });
}

function replaceKeys(keyMap, keyName) {
  return { ...keyMap, trigger: { ...keyMap.trigger, keys: [buildKey(keyName)] } };
}

describe('openDraft', () => {
  test('finds nothing for an unknown id', () => {
    expect(openDraft({ id: 'deleted' }, buildAppData([buildKeyMap()]), screen)).toBeUndefined();
  });

  test('starts empty for an unknown idea', () => {
    const draft = openDraft({ id: 'new', idea: 'unknown' }, buildAppData(), screen);
    expect(draft).toMatchObject({ trigger: { keys: [] }, actions: [] });
  });

  test('starts with the requested floating button', () => {
    const draft = openDraft({ id: 'new', button: 'play' }, buildAppData(), screen);
    expect(draft.trigger.keys).toMatchObject([
      { source: 'FLOATING_BUTTON', floatingButtonId: 'play' },
    ]);
  });
});

test.each([
  [{ keys: [], actions: [] }, 'To save, add a key and an action.'],
  [{ keys: [] }, 'To save, add a key.'],
  [{ actions: [] }, 'To save, add an action.'],
  [{}, undefined],
])('the reason that Save is disabled for %j is %s', (options, expected) => {
  expect(describeMissingParts(buildKeyMap(options))).toBe(expected);
});

describe('findSaveError', () => {
  test('names an action whose tap lies outside the screen', () => {
    const tap = buildAction('TAP', { x: 10, y: 10, screen });
    const actions = [buildAction('FLASHLIGHT'), { ...tap, params: { ...tap.params, x: 5000 } }];
    expect(findSaveError(buildKeyMap({ actions }), [], TEST_CONTEXT)).toEqual({
      tab: 'actions',
      message: expect.stringMatching(/^Action 2, Tap: .*outside the screen/),
    });
  });

  test('names the key maps of a cycle', () => {
    const keyMaps = [buildRunner('B', 'C'), buildRunner('C', 'A')];
    expect(findSaveError(buildRunner('A', 'B'), keyMaps, TEST_CONTEXT).message).toBe(
      'This key map would run itself without end, through “B” and “C”.',
    );
  });

  test('names a constraint that has no app', () => {
    const draft = buildKeyMap({ constraints: [{ type: 'APP_FOREGROUND' }] });
    expect(findSaveError(draft, [], TEST_CONTEXT)).toEqual({
      tab: 'constraints',
      message: 'App in foreground: Choose an app',
    });
  });
});

describe('storeDraft', () => {
  test('puts a new key map last', () => {
    const data = buildAppData([buildKeyMap({ id: 'first' })]);
    expect(storeDraft(data, buildKeyMap({ id: 'second' }), TEST_CONTEXT).keyMaps).toMatchObject([
      { id: 'first', uid: 0 },
      { id: 'second', uid: 1 },
    ]);
  });

  test('keeps an edited key map in its position', () => {
    const data = buildAppData([buildKeyMap({ name: 'First' }), buildKeyMap({ name: 'Second' })]);
    const { keyMaps } = storeDraft(data, { ...data.keyMaps[0], name: 'Renamed' }, TEST_CONTEXT);
    expect(keyMaps.map(({ name }) => name)).toEqual(['Renamed', 'Second']);
  });

  test('keeps a key map off that a macro disabled during the edit', () => {
    const draft = buildKeyMap({ enabled: true });
    const data = buildAppData([{ ...draft, enabled: false }]);
    expect(storeDraft(data, draft, TEST_CONTEXT).keyMaps[0].enabled).toBe(false);
  });

  test.each([
    ['VOLUME_UP', true],
    ['button:deleted', false],
  ])('with %s in place of a missing button, sets enabled to %s', (keyName, expected) => {
    const stored = buildKeyMap({ keys: ['button:deleted'], enabled: false });
    const { keyMaps } = storeDraft(
      buildAppData([stored]),
      replaceKeys(stored, keyName),
      TEST_CONTEXT,
    );
    expect(keyMaps[0].enabled).toBe(expected);
  });

  test("adds an idea's layer key maps only on the first save", () => {
    const draft = openDraft({ id: 'new', idea: 'music-layer' }, buildAppData(), screen);
    const savedOnce = storeDraft(buildAppData(), draft, TEST_CONTEXT, 'music-layer');
    expect(storeDraft(savedOnce, draft, TEST_CONTEXT, 'music-layer').keyMaps).toHaveLength(3);
  });
});

import { createIdeaCompanions, createKeyMapFromIdea } from '../../services/ideas/createFromIdea';
import { keyMapSchema } from '../../services/model/keyMap';
import { DEFAULT_SETTINGS } from '../../services/model/settings';
import { buildAction, TEST_CONTEXT } from '../support/builders';

const createDraft = (ideaId) =>
  createKeyMapFromIdea(ideaId, 4, DEFAULT_SETTINGS, TEST_CONTEXT.screen);
const createCompanions = (draft) =>
  createIdeaCompanions('music-layer', draft, DEFAULT_SETTINGS, TEST_CONTEXT.screen);

test.each(['flashlight', 'next-track', 'tap-loop', 'music-layer'])(
  'the %s idea can be saved unchanged',
  (ideaId) => {
    expect(keyMapSchema.safeParse(createDraft(ideaId)).error).toBeUndefined();
  },
);

test('the turn-pages idea lacks only its app', () => {
  const { issues } = keyMapSchema.safeParse(createDraft('turn-pages')).error;
  expect(issues.map(({ path }) => path)).toEqual([['constraints', 0, 'packageName']]);
});

test('an unknown idea gives no key map', () => {
  expect(createDraft('unknown')).toBeUndefined();
});

test("the layer idea's companions follow it in the list", () => {
  expect(createCompanions(createDraft('music-layer')).map(({ uid }) => uid)).toEqual([5, 6]);
});

test('companions use the layer name that the user chose', () => {
  const draft = {
    ...createDraft('music-layer'),
    actions: [buildAction('LAYER', { layer: 'Car' })],
  };
  expect(createCompanions(draft).map(({ constraints }) => constraints[0].layer)).toEqual([
    'Car',
    'Car',
  ]);
});

test('there are no companions once the layer action is removed', () => {
  expect(
    createCompanions({ ...createDraft('music-layer'), actions: [buildAction('FLASHLIGHT')] }),
  ).toEqual([]);
});

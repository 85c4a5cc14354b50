import { createKeyMapSearch } from '../../services/keyMaps/searchKeyMaps';
import { buildAction, buildButton, buildKeyMap } from '../support/builders';

const KEY_MAPS = [
  buildKeyMap({ id: 'torch', name: 'Café (light)' }),
  buildKeyMap({
    id: 'skip',
    keys: ['BUTTON_L1'],
    actions: [buildAction('MEDIA_NEXT')],
    constraints: [{ type: 'APP_FOREGROUND', packageName: 'org.game' }],
  }),
  buildKeyMap({
    id: 'open',
    keys: ['button:jump'],
    actions: [buildAction('OPEN_APP', { packageName: 'org.books' })],
  }),
];

const { searchKeyMaps } = createKeyMapSearch(
  { getAppName: (packageName) => (packageName === 'org.game' ? 'Star Miner' : 'Reader') },
  new Map([['jump', buildButton('jump', { label: 'Jump' })]]),
);

test.each([
  ['a name, ignoring case and accents', 'CAFE', ['torch']],
  ['punctuation literally', '(light', ['torch']],
  ["a key's name", 'l1', ['skip']],
  ["a floating button's label", 'jump', ['open']],
  ["an action's label", 'next track', ['skip']],
  ["the name of an action's app", 'reader', ['open']],
  ["the name of a constraint's app", 'star miner', ['skip']],
  ['words in any order', 'flash volume', ['torch']],
  ['nothing unless every word occurs', 'flash l1', []],
  ['everything for a blank query', '  ', ['torch', 'skip', 'open']],
])('search matches %s', (_description, query, expectedIds) => {
  expect(searchKeyMaps(KEY_MAPS, query).map(({ id }) => id)).toEqual(expectedIds);
});

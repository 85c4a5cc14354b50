import { getActionDefinition } from '../actions/registry';
import { formatList } from '../common/format';
import { getKeyMapTitle, type KeyMap } from '../model/keyMap';

const MAX_LISTED_COUNT = 4;

function formatTruncatedList<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): string {
  const texts = items.slice(0, MAX_LISTED_COUNT).map(getText);
  const omittedCount = items.length - texts.length;
  return formatList(omittedCount > 0 ? [...texts, `${omittedCount} more`] : texts);
}

/** Returns text such as "Tap, Swipe and Tap, in a loop". */
export function describeActions({ actions, loop }: Pick<KeyMap, 'actions' | 'loop'>): string {
  const labels = formatTruncatedList(actions, ({ type }) => getActionDefinition(type).label);
  return loop ? `${labels}, in a loop` : labels;
}

/** Returns text such as "“Play” and “Skip”". */
export function listKeyMapTitles(keyMaps: readonly KeyMap[]): string {
  return formatTruncatedList(keyMaps, (keyMap) => `“${getKeyMapTitle(keyMap)}”`);
}

import { getActionDefinition } from '../actions/registry';
import { formatTruncatedList } from '../common/format';
import { quoteKeyMapTitle, type KeyMap } from '../model/keyMap';

const MAX_LISTED_COUNT = 4;

/** Returns text such as "Tap, Swipe and Tap, in a loop". */
export function describeActions({ actions, loop }: Pick<KeyMap, 'actions' | 'loop'>): string {
  const labels = formatTruncatedList(
    actions,
    MAX_LISTED_COUNT,
    ({ type }) => getActionDefinition(type).label,
  );
  return loop ? `${labels}, in a loop` : labels;
}

/** Returns text such as "“Play” and “Skip”". */
export function listKeyMapTitles(keyMaps: readonly KeyMap[]): string {
  return formatTruncatedList(keyMaps, MAX_LISTED_COUNT, quoteKeyMapTitle);
}

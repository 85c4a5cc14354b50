import { getActionDefinition } from '../actions/registry';
import type { NameLookup } from '../actions/types';
import { formatTruncatedList } from '../common/format';
import { summarizePublicParams } from '../macros/summarizeParams';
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

/**
 * Returns the params of an unnamed key map's only action, such as "Music" for "Open app", and
 * otherwise an empty string. They distinguish key maps that have the same default title.
 */
export function getTitleDetail({ name, actions }: KeyMap, names: NameLookup): string {
  const [action] = actions;
  if (name || !action || actions.length > 1) return '';
  return summarizePublicParams(action, names);
}

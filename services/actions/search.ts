import MiniSearch, { type SearchOptions } from 'minisearch';

import { ACTION_DEFINITIONS, getActionDefinition, type RegisteredAction } from './registry';
import type { ActionCategory } from './types';

/** Words of a sentence that say nothing about which action is meant. */
const STOP_WORDS = new Set(['a', 'my', 'of', 'off', 'on', 'the', 'to', 'turn']);

function getMaxEditDistance(term: string): number {
  if (term.length < 4) return 0;
  // Swapping two letters takes two edits.
  return term.length === 4 ? 1 : 2;
}

/** From strict to lenient. The first with a result wins, so exact matches are never diluted. */
const SEARCH_STRATEGIES: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getMaxEditDistance },
  { combineWith: 'OR', prefix: false, processTerm: (term) => (STOP_WORDS.has(term) ? null : term) },
];

let cachedIndex: MiniSearch<RegisteredAction> | undefined;

function createIndex(): MiniSearch<RegisteredAction> {
  const index = new MiniSearch<RegisteredAction>({
    idField: 'type',
    fields: ['label', 'searchWords', 'category', 'description'],
    searchOptions: { prefix: true, boost: { label: 6, searchWords: 3 } },
  });
  index.addAll(ACTION_DEFINITIONS);
  return index;
}

function findMatches(query: string): RegisteredAction[] {
  cachedIndex ??= createIndex();
  for (const strategy of SEARCH_STRATEGIES) {
    const results = cachedIndex.search(query, strategy);
    if (results.length > 0) return results.map(({ id }) => getActionDefinition(id));
  }
  return [];
}

type ActionPredicate = (definition: RegisteredAction) => boolean;

function moveToFront(
  matches: RegisteredAction[],
  isPreferred: ActionPredicate,
): RegisteredAction[] {
  return [...matches.filter(isPreferred), ...matches.filter((match) => !isPreferred(match))];
}

/** An exact label comes first, then the available actions, then the others. */
function rankMatches(query: string, isAvailable: ActionPredicate): RegisteredAction[] {
  const matches = moveToFront(findMatches(query), isAvailable);
  return moveToFront(matches, ({ label }) => label.toLowerCase() === query);
}

/** Returns the matching actions, best first. A blank `query` returns them in catalogue order. */
export function searchActions(
  query: string,
  category?: ActionCategory,
  isAvailable: ActionPredicate = () => true,
): RegisteredAction[] {
  const normalizedQuery = query.trim().toLowerCase();
  const matches =
    normalizedQuery === '' ? ACTION_DEFINITIONS : rankMatches(normalizedQuery, isAvailable);
  return category ? matches.filter((match) => match.category === category) : matches;
}

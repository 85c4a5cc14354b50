import type { LogEntry } from '../model/logEntry';
import type { KeyMapSource, LogCard } from './logCard';
import { applyPressEntry, createPressCard } from './pressCard';
import { applyRunEntry, createRunCard } from './runCard';

/** Each kind has its own bound, so that a flood of misses cannot evict what fired. */
export const MAX_CARDS_PER_KIND = 100;

function dropOldestCards(cards: readonly LogCard[]): LogCard[] {
  const counts = { run: 0, press: 0 };
  return cards.filter((card) => {
    counts[card.kind] += 1;
    return counts[card.kind] <= MAX_CARDS_PER_KIND;
  });
}

/**
 * Folds `entries` (oldest first) into `cards` (newest first). A card that no entry touches keeps
 * its identity, so its row does not render again.
 */
export function appendEntries(
  cards: readonly LogCard[],
  entries: readonly LogEntry[],
  source: KeyMapSource,
): LogCard[] {
  const cardsById = new Map([...cards].reverse().map((card) => [card.id, card]));
  for (const entry of entries) {
    // The `missed` entries of the same press already carry this outcome.
    if (entry.event === 'gaveBack') continue;
    const id = 'run' in entry ? `run:${entry.run}` : `press:${entry.press}`;
    const card = cardsById.get(id);
    if ('run' in entry) {
      const runCard = card?.kind === 'run' ? card : createRunCard(id, entry, source);
      cardsById.set(id, applyRunEntry(runCard, entry, source));
    } else {
      const pressCard = card?.kind === 'press' ? card : createPressCard(id);
      cardsById.set(id, applyPressEntry(pressCard, entry, source));
    }
  }
  return dropOldestCards([...cardsById.values()].reverse());
}

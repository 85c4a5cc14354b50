import type { LogCard } from './logCard';

/** `card` is the newest of `occurrenceCount` consecutive cards that say the same. */
type LogRow = { card: LogCard; occurrenceCount: number };

function isSameMiss(first: LogCard, second: LogCard): boolean {
  if (first.kind !== 'press' || second.kind !== 'press') return false;
  return (
    first.outcome === second.outcome &&
    first.giveBackFailure?.keyCode === second.giveBackFailure?.keyCode &&
    first.misses.length === second.misses.length &&
    first.misses.every((miss, index) => {
      const otherMiss = second.misses[index];
      return miss.keyMap === otherMiss?.keyMap && miss.reason.type === otherMiss?.reason.type;
    })
  );
}

/** Collapses repeated misses: ten ordinary presses of a volume key take one row. */
export function buildLogRows(cards: readonly LogCard[]): LogRow[] {
  const rows: LogRow[] = [];
  for (const card of cards) {
    const previousRow = rows.at(-1);
    if (previousRow && isSameMiss(previousRow.card, card)) previousRow.occurrenceCount += 1;
    else rows.push({ card, occurrenceCount: 1 });
  }
  return rows;
}

import type { MissReason } from '../model/logEntry';
import type { KeyMapSource, Miss, PressCard, PressEntry } from './logCard';

/** A lower rank is a closer miss, and so more likely the key map that the user meant to fire. */
const MISS_RANKS: Record<MissReason['type'], number> = {
  RELEASED_EARLY: 0,
  HELD_TOO_LONG: 0,
  NEXT_PRESS_TIMEOUT: 0,
  PARALLEL_TIMEOUT: 0,
  PARALLEL_RELEASED: 0,
  OTHER_KEY_PRESSED: 0,
  CANCELLED: 0,
  LOST_TO_RIVAL: 1,
  SHADOWED_BY_LAYER: 1,
  MODIFIER_HELD: 1,
  MODIFIER_NOT_HELD: 1,
  WRONG_DEVICE: 2,
  CONSTRAINTS_FAILED: 2,
  PAUSED: 3,
  DISABLED: 4,
};

export const MAX_MISSES_PER_CARD = 30;

export function createPressCard(id: string): PressCard {
  return { kind: 'press', id, outcome: 'GIVEN_BACK', misses: [] };
}

function insertMiss(misses: readonly Miss[], miss: Miss): Miss[] {
  return [...misses, miss]
    .sort((first, second) => MISS_RANKS[first.reason.type] - MISS_RANKS[second.reason.type])
    .slice(0, MAX_MISSES_PER_CARD);
}

export function applyPressEntry(
  card: PressCard,
  entry: Exclude<PressEntry, { event: 'gaveBack' }>,
  source: KeyMapSource,
): PressCard {
  if (entry.event === 'giveBackFailed') {
    const { keyCode, scanCode, reason } = entry;
    return { ...card, giveBackFailure: { keyCode, scanCode, reason } };
  }
  const miss = {
    keyMap: source.getStoredKeyMap(entry.keyMap),
    reason: entry.reason,
    rival: 'rival' in entry.reason ? source.getStoredKeyMap(entry.reason.rival) : undefined,
  };
  return { ...card, outcome: entry.outcome, misses: insertMiss(card.misses, miss) };
}

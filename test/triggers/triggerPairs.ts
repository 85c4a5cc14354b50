import { defineAction, defineMap } from '../engine/support/keyMaps';

export const NOTATIONS_BY_GROUP = {
  'click types and modes': [
    ...['A', 'long A', 'double A', 'A x3', 'B'],
    ...['A, A', 'A, B', 'B, A', 'long A, B', 'A, long B', 'double A, B', 'A, double B'],
    ...['A, B, C', 'long A, B, C', 'A, long B, C', 'long A, long B, C'],
    ...['A & B', 'long A & B', 'A & C', 'A & B & C', 'long A & B & C'],
  ],
  modifiers: [
    ...['CTRL_LEFT', 'double CTRL_LEFT', 'CTRL_LEFT & ALT_LEFT', 'long CTRL_LEFT & ALT_LEFT'],
    ...['long A', 'A & B', 'A, CTRL_LEFT', 'CTRL_LEFT & A', 'CTRL_LEFT & A & B'],
    ...['long CTRL_LEFT & A', 'CTRL_LEFT & ALT_LEFT & A', 'CTRL_LEFT & ALT_LEFT & F1'],
    ...['CTRL_LEFT, A', 'CTRL_LEFT, long A', 'CTRL_LEFT, A, B', 'CTRL_LEFT, long A, B'],
    ...['long CTRL_LEFT, double A', 'ALT_LEFT, CTRL_LEFT, F1, A', 'long F1', 'F1 & A'],
    ...['long CTRL_LEFT & A & B', 'CTRL_LEFT, A, long B'],
  ],
  'sequences that start on a modifier': [
    ...['CTRL_LEFT & A', 'CTRL_LEFT@pad & A', 'long CTRL_LEFT & A & B', 'CTRL_LEFT & swipe:UP'],
    ...['CTRL_LEFT & A & swipe:UP', 'CTRL_LEFT & ALT_LEFT & A', 'CTRL_LEFT & ALT_LEFT & A & F1'],
    ...['CTRL_LEFT@keyboard, A', 'CTRL_LEFT, F1', 'CTRL_LEFT, swipe:UP', 'CTRL_LEFT, double A'],
    ...['long CTRL_LEFT, A', 'double CTRL_LEFT, A', 'CTRL_LEFT, ALT_LEFT', 'CTRL_LEFT?, A?'],
    ...['CTRL_LEFT, ALT_LEFT, A', 'CTRL_LEFT, A, swipe:UP', 'CTRL_RIGHT, A'],
  ],
  devices: [
    ...['A', 'A@pad', 'long A@pad', 'double A@keyboard', 'A x3'],
    ...['A@pad & A@keyboard', 'A@pad & B', 'long A & B', 'A & B & C'],
  ],
  'keys that cannot be held': [
    ...['A', 'swipe:UP', 'double swipe:UP', 'A & swipe:UP', 'A & B & swipe:UP'],
    ...['A, swipe:UP, B', 'swipe:UP, A, B', 'ASSIST', 'long ASSIST', 'double ASSIST', 'A & ASSIST'],
  ],
};

/** Compared with the default timings, which the draft has. */
export const RIVAL_TIMINGS = {
  equal: {},
  shorter: { longPressMs: 400, doublePressMs: 250, sequenceTimeoutMs: 450, parallelWindowMs: 150 },
  longer: { longPressMs: 800, doublePressMs: 350, sequenceTimeoutMs: 1200, parallelWindowMs: 700 },
};

export function buildMap(id, notation, timings = {}) {
  const actions = [defineAction('DO_NOTHING')];
  return defineMap(notation, { id, name: notation, trigger: timings, actions });
}

/** Lists every ordered pair of `notations` as `[draft, rival]`. */
export function listKeyMapPairs(notations, rivalTimings) {
  const drafts = notations.map((notation) => buildMap('draft', notation));
  const rivals = notations.map((notation) => buildMap('rival', notation, rivalTimings));
  return drafts.flatMap((draft) => rivals.map((rival) => [draft, rival]));
}

import { appendEntries, MAX_CARDS_PER_KIND } from '../../services/log/appendEntries';
import { buildLogRows } from '../../services/log/logRows';
import { MAX_MISSES_PER_CARD } from '../../services/log/pressCard';
import { buildAction, buildKeyMap } from '../support/builders';

const lamp = buildKeyMap({ id: 'lamp', actions: [buildAction('FLASHLIGHT', {}, { id: 'torch' })] });
const skip = buildKeyMap({ id: 'skip', actions: [buildAction('MEDIA_NEXT', {}, { id: 'next' })] });

function createSource(storedKeyMaps = [lamp, skip], draft = undefined) {
  return {
    getStoredKeyMap: (id) => storedKeyMaps.find((keyMap) => keyMap.id === id),
    getTestedDraft: (id) => (draft?.id === id ? draft : undefined),
  };
}

const buildCards = (entries, source = createSource()) => appendEntries([], entries, source);
const buildRunEntry = (event, overrides = {}) => ({
  t: 0,
  event,
  keyMap: 'lamp',
  run: 1,
  ...overrides,
});
const buildActionEntry = (event, overrides = {}) =>
  buildRunEntry(event, { action: 'torch', offsetMs: 0, ...overrides });
const buildMiss = (press, overrides = {}) => ({
  t: 0,
  event: 'missed',
  keyMap: 'lamp',
  press,
  outcome: 'GIVEN_BACK',
  reason: { type: 'RELEASED_EARLY', heldMs: 100, requiredMs: 500 },
  ...overrides,
});

describe('a run card', () => {
  test('collapses the executions of a repeating action into one step', () => {
    const executions = [0, 100, 200].map((offsetMs) => buildActionEntry('ran', { offsetMs }));
    const [card] = buildCards([buildRunEntry('fired'), ...executions]);
    expect(card.steps).toMatchObject([{ executionCount: 3, firstOffsetMs: 0, lastOffsetMs: 200 }]);
  });

  test('keeps a failure although a later round succeeds', () => {
    const [card] = buildCards([
      buildActionEntry('failed', { reason: 'Camera in use.' }),
      buildActionEntry('ran'),
    ]);
    expect(card.steps[0].failureReason).toBe('Camera in use.');
  });

  test('does not count an interruption as an execution', () => {
    const [card] = buildCards([buildActionEntry('ran'), buildActionEntry('interrupted')]);
    expect(card.steps).toMatchObject([{ executionCount: 1, interruptionCount: 1 }]);
  });

  test('finds an action of another key map that the macro ran', () => {
    const [card] = buildCards([
      buildRunEntry('fired'),
      buildActionEntry('ran', { keyMap: 'skip', action: 'next' }),
    ]);
    expect(card.steps[0].action).toBe(skip.actions[0]);
  });

  test('keeps naming actions after its key map is deleted', () => {
    const [card] = appendEntries(
      buildCards([buildRunEntry('fired')]),
      [buildActionEntry('ran')],
      createSource([]),
    );
    expect(card.steps[0].action).toBe(lamp.actions[0]);
  });

  test('uses the draft for a test, and the stored key map for a firing', () => {
    const draft = { ...lamp, name: 'Unsaved' };
    const cards = buildCards(
      [buildRunEntry('fired'), buildRunEntry('tested', { run: 2 })],
      createSource([lamp], draft),
    );
    expect(cards.map(({ keyMap }) => keyMap)).toEqual([draft, lamp]);
  });

  test.each([
    [buildRunEntry('stopped'), 'TRIGGER_PRESSED'],
    [buildRunEntry('ended', { cause: 'SCREEN_OFF' }), 'SCREEN_OFF'],
  ])('records its end from %j', (entry, expectedEnd) => {
    expect(buildCards([buildRunEntry('fired'), entry])).toMatchObject([{ end: expectedEnd }]);
  });

  test('keeps its identity while other runs change', () => {
    const cards = buildCards([buildRunEntry('fired')]);
    expect(appendEntries(cards, [buildRunEntry('fired', { run: 2 })], createSource())[1]).toBe(
      cards[0],
    );
  });
});

describe('a press card', () => {
  const gaveBack = { t: 0, event: 'gaveBack', press: 1, keyCode: 25, scanCode: 0, isHeld: false };

  test('holds every key map that missed the press, the closest miss first', () => {
    const cards = buildCards([
      buildMiss(1, { keyMap: 'skip', reason: { type: 'DISABLED' } }),
      buildMiss(1),
    ]);
    expect(cards).toMatchObject([{ misses: [{ keyMap: lamp }, { keyMap: skip }] }]);
  });

  test('bounds its misses', () => {
    const [card] = buildCards(Array.from({ length: 1000 }, () => buildMiss(1)));
    expect(card.misses).toHaveLength(MAX_MISSES_PER_CARD);
  });

  test('is not created for a give-back alone', () => {
    expect(buildCards([gaveBack])).toEqual([]);
  });

  test('records that its press could not be given back', () => {
    const failure = { ...gaveBack, event: 'giveBackFailed', reason: 'No keyboard.' };
    expect(buildCards([buildMiss(1), gaveBack, failure])).toMatchObject([
      { giveBackFailure: { keyCode: 25, reason: 'No keyboard.' } },
    ]);
  });
});

describe('the list of cards', () => {
  test('drops the oldest run beyond the bound', () => {
    const entries = Array.from({ length: MAX_CARDS_PER_KIND + 1 }, (_, run) =>
      buildRunEntry('fired', { run, keyMap: run === 0 ? 'skip' : 'lamp' }),
    );
    expect(buildCards(entries).map(({ keyMap }) => keyMap.id)).toEqual(
      Array(MAX_CARDS_PER_KIND).fill('lamp'),
    );
  });

  test('keeps what fired through a flood of misses', () => {
    const misses = Array.from({ length: 500 }, (_, press) => buildMiss(press));
    const kinds = buildCards([buildRunEntry('fired'), ...misses]).map(({ kind }) => kind);
    expect(kinds).toEqual([...Array(MAX_CARDS_PER_KIND).fill('press'), 'run']);
  });

  test('takes one row for consecutive misses with the same reason', () => {
    const otherMiss = buildMiss(1, { reason: { type: 'PAUSED' } });
    const rows = buildLogRows(buildCards([otherMiss, buildMiss(2), buildMiss(3)]));
    expect(rows.map(({ occurrenceCount }) => occurrenceCount)).toEqual([2, 1]);
  });
});

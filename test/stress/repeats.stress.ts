import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { appendEntries } from '../../services/log/appendEntries';
import { defineMacro, defineToast, repeatAfterRelease } from '../engine/support/keyMaps';
import { Simulation } from '../engine/support/Simulation';
import { buildKey } from '../support/builders';

const REPEAT_COUNT = 20;
const INTERVAL_MS = 10;
const DURATION_MS = 3_600_000;
const LOG_BATCH_MS = 100;

describe('an hour of 20 repeats at 10 ms', () => {
  let maxDriftMs = 0;
  let logCards = [];

  before(() => {
    const actions = Array.from({ length: REPEAT_COUNT }, (_, index) =>
      defineToast(`tick${index}`, repeatAfterRelease(INTERVAL_MS)),
    );
    const keyMap = defineMacro('A', ...actions);
    const keyMapSource = { getStoredKeyMap: () => keyMap, getTestedDraft: () => undefined };
    const runCounts = new Map();
    const entries = [];

    function onEvent(entry) {
      if (entry.event !== 'ran') return;
      const runIndex = runCounts.get(entry.action) ?? 0;
      maxDriftMs = Math.max(maxDriftMs, Math.abs(entry.t - runIndex * INTERVAL_MS));
      runCounts.set(entry.action, runIndex + 1);
      entries.push(entry);
    }

    const simulation = new Simulation([keyMap], { onEvent });
    simulation.sendKey(buildKey('A'), 'down');
    while (simulation.clock.getTimeMs() < DURATION_MS) {
      simulation.clock.advanceBy(LOG_BATCH_MS);
      logCards = appendEntries(logCards, entries.splice(0), keyMapSource);
    }
  });

  test('no run drifts from its schedule', () => {
    assert.equal(maxDriftMs, 0);
  });

  test('the Test log shows one card that counts every run', () => {
    const executionCounts = logCards.map((card) => card.steps.map((step) => step.executionCount));
    assert.deepEqual(executionCounts, [Array(REPEAT_COUNT).fill(DURATION_MS / INTERVAL_MS + 1)]);
  });
});

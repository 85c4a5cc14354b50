import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  createScenarioArbitrary,
  keyMapsArbitrary,
  stepArbitrary,
} from '../engine/support/arbitraries';
import {
  NothingStuckInvariant,
  PressAccountingInvariant,
  VerdictInvariant,
} from '../engine/support/invariants';
import { ENGINE_PROPERTIES } from '../engine/support/properties';
import { ScenarioPlayer } from '../engine/support/ScenarioPlayer';

const SEED = Number(process.env.SEED ?? 1);
const BATCH_COUNT = 100;
const STEPS_PER_BATCH = 10_000;
const WARM_UP_BATCH_COUNT = 10;
const MAX_HEAP_GROWTH_BYTES = 1_000_000;

function measureHeapBytes() {
  globalThis.gc();
  return process.memoryUsage().heapUsed;
}

Object.entries(ENGINE_PROPERTIES).forEach(([title, assertProperty], index) => {
  test(`${title}, over 1,000 scenarios of 200 events`, () => {
    const property = fc.property(createScenarioArbitrary(200, 200), assertProperty);
    fc.assert(property, { seed: SEED + index, numRuns: 1000, unbiased: true, endOnFailure: true });
  });
});

test('one engine handles a million events with every invariant intact and a flat heap', (context) => {
  const invariants = [
    new VerdictInvariant(),
    new PressAccountingInvariant(),
    new NothingStuckInvariant(),
  ];
  const player = new ScenarioPlayer(
    fc.sample(keyMapsArbitrary, { seed: SEED, numRuns: 1 })[0],
    invariants,
  );

  function playBatch(batchIndex) {
    const parameters = {
      seed: SEED * BATCH_COUNT + batchIndex,
      numRuns: STEPS_PER_BATCH,
      unbiased: true,
    };
    fc.sample(stepArbitrary, parameters).forEach((step) => player.playStep(step));
    player.releaseAllKeys();
    player.setPaused(true);
    player.simulation.clock.advanceBy(1000);
    invariants.forEach((invariant) => invariant.assertSettled());
  }

  const heapSizes = Array.from({ length: BATCH_COUNT }, (_, batchIndex) => {
    playBatch(batchIndex);
    return measureHeapBytes();
  });

  const growthBytes = heapSizes.at(-1) - heapSizes[WARM_UP_BATCH_COUNT - 1];
  context.diagnostic(`Heap growth after the warm-up: ${growthBytes} bytes`);
  assert(growthBytes < MAX_HEAP_GROWTH_BYTES, `The heap grew by ${growthBytes} bytes`);
});

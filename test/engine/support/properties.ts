import assert from 'node:assert/strict';

import { NothingStuckInvariant, PressAccountingInvariant, VerdictInvariant } from './invariants';
import { ScenarioPlayer } from './ScenarioPlayer';

/** The longest sequence timeout among the generated triggers. */
const SETTLE_TIMEOUT_MS = 1000;

/** The longest generated gesture segment, plus the lift that follows it. */
const GESTURE_TIMEOUT_MS = 101;

/** Longer than any generated macro whose repeats and loops all have limits. */
const FINITE_MACRO_TIMEOUT_MS = 120_000;

function playScenario({ keyMaps, steps }, invariant, onExchange) {
  const player = new ScenarioPlayer(keyMaps, [invariant], onExchange);
  steps.forEach((step) => player.playStep(step));
  return player;
}

function assertIdleAfter({ simulation }, durationMs, invariant) {
  simulation.clock.advanceBy(durationMs);
  assert.equal(simulation.clock.pendingTimerCount, 0, 'Timers still scheduled');
  invariant.assertSettled();
}

/** What must hold for every scenario. Each throws if it does not. */
export const ENGINE_PROPERTIES = {
  "every up gets its down's verdict"(scenario, onExchange?) {
    const invariant = new VerdictInvariant();
    playScenario(scenario, invariant, onExchange).releaseAllKeys();
    invariant.assertSettled();
  },

  'every consumed press is used or given back exactly once'(scenario, onExchange?) {
    const invariant = new PressAccountingInvariant();
    const player = playScenario(scenario, invariant, onExchange);
    player.releaseAllKeys();
    player.simulation.clock.advanceBy(SETTLE_TIMEOUT_MS);
    invariant.assertSettled();
  },

  'nothing is held or scheduled after the service stops'(scenario, onExchange?) {
    const invariant = new NothingStuckInvariant();
    const player = playScenario(scenario, invariant, onExchange);
    player.simulation.sendCommand('stop');
    invariant.assertSettled();
    assertIdleAfter(player, GESTURE_TIMEOUT_MS, invariant);
  },

  'nothing is held or scheduled after a pause'(scenario, onExchange?) {
    const invariant = new NothingStuckInvariant();
    const player = playScenario(scenario, invariant, onExchange);
    player.setPaused(true);
    player.releaseAllKeys();
    assertIdleAfter(player, GESTURE_TIMEOUT_MS, invariant);
  },

  'every macro comes to an end after the screen turns off'(scenario, onExchange?) {
    const invariant = new NothingStuckInvariant();
    const player = playScenario(scenario, invariant, onExchange);
    player.simulation.setFacts({ isScreenOn: true });
    player.simulation.setFacts({ isScreenOn: false });
    assertIdleAfter(player, FINITE_MACRO_TIMEOUT_MS, invariant);
  },
};

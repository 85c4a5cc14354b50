import { listInputs, playInput, SETTLE_MS, startSimulation, TAP_MS } from './enterTrigger';

export const UNTIL_RELEASE = 'UNTIL_RELEASE';

/**
 * Enters the trigger of `keyMap` on the engine, in every way, while `rivalKeyMap` is live. Returns
 * its longest timed wait in milliseconds, or else `UNTIL_RELEASE`, or `undefined` if it never waits.
 * `layerKeyMap` is fired first, to turn a layer on.
 */
export function measureWait(keyMap, rivalKeyMap, layerKeyMap?) {
  const { trigger } = keyMap;
  const otherKeyMaps = layerKeyMap ? [rivalKeyMap, layerKeyMap] : [rivalKeyMap];
  const { simulation, firingTimesMs } = startSimulation(keyMap, ...otherKeyMaps);
  if (layerKeyMap) simulation.sendKey(layerKeyMap.trigger.keys[0], 'down');

  function timeInput(input, lastStepHoldMs) {
    const { downMs, upMs } = playInput(simulation, input, lastStepHoldMs);
    const isLong = input.steps.at(-1)[0].clickType === 'LONG';
    const completionMs = downMs + (isLong ? trigger.longPressMs : 0);
    return { completionMs, upMs, firingMs: firingTimesMs.pop() };
  }

  /** Returns the duration of a wait that ends although the keys stay down. */
  function measureHeldWait(input) {
    const { completionMs, upMs, firingMs = Infinity } = timeInput(input, SETTLE_MS);
    return firingMs < upMs ? firingMs - completionMs : undefined;
  }

  const waits = listInputs(trigger, rivalKeyMap.trigger).map((input) => {
    const { completionMs, upMs, firingMs } = timeInput(input, TAP_MS);
    if (firingMs === undefined || firingMs === completionMs) return undefined;
    return firingMs > upMs ? firingMs - upMs : (measureHeldWait(input) ?? UNTIL_RELEASE);
  });
  const durationsMs = waits.filter((wait) => typeof wait === 'number');
  return durationsMs.length > 0 ? Math.max(...durationsMs) : waits.find(Boolean);
}

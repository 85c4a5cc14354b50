import { listInputs, playInput, startSimulation, TAP_MS } from './enterTrigger';

function countFirings(inputs, keyMap, ...otherKeyMaps) {
  const { simulation, firingTimesMs } = startSimulation(keyMap, ...otherKeyMaps);
  for (const input of inputs) playInput(simulation, input, TAP_MS);
  return firingTimesMs.length;
}

/**
 * Enters the trigger of `keyMap` on the engine in every key order, with no longer hold than it
 * needs. Returns whether it fires less often beside `rivalKeyMap` than alone.
 */
export function detectPreemption(keyMap, rivalKeyMap) {
  const { trigger } = keyMap;
  const inputs = listInputs(trigger, rivalKeyMap.trigger).filter(
    ({ modifierLeadMs, longHoldMs }) => modifierLeadMs === 0 && longHoldMs === trigger.longPressMs,
  );
  return countFirings(inputs, keyMap, rivalKeyMap) < countFirings(inputs, keyMap);
}

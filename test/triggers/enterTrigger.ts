import { isAssistantKey } from '../../services/keys/keyCodes';
import { ANY_DEVICE } from '../../services/model/trigger';
import { getParallelPressKeys } from '../../services/model/triggerDefect';
import { Simulation } from '../engine/support/Simulation';

/** The length of a Short press, and of the gap between two presses. */
export const TAP_MS = 10;
/** Longer than every timeout of a trigger. */
export const SETTLE_MS = 10_000;

function isInstantKey({ source, keyCode }) {
  return source === 'FINGERPRINT' || isAssistantKey(keyCode);
}

function listPermutations(items) {
  if (items.length < 2) return [items];
  return items.flatMap((item) =>
    listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

/** `modifiers` go down first and stay down. Each of `steps` lists keys that are held together. */
function listKeyOrders({ mode, keys, pressCount }) {
  if (mode !== 'PARALLEL') {
    const repeatKey = (key) => Array(key.clickType === 'DOUBLE' ? 2 : pressCount).fill([key]);
    return [{ modifiers: [], steps: keys.flatMap(repeatKey) }];
  }
  const pressKeys = getParallelPressKeys(keys);
  return listPermutations(keys.filter((key) => !pressKeys.includes(key))).flatMap((modifiers) =>
    listPermutations(pressKeys).map((step) => ({ modifiers, steps: [step] })),
  );
}

/** Lists the ways to enter `trigger`. Its Long keys and modifiers may reach the rival's delay. */
export function listInputs(trigger, rival) {
  const hasLongKey = trigger.keys.some(({ clickType }) => clickType === 'LONG');
  const longHoldsMs = [trigger.longPressMs];
  if (hasLongKey && rival.longPressMs > trigger.longPressMs) longHoldsMs.push(rival.longPressMs);
  const rivalDeviceId = rival.keys.find(({ deviceId }) => deviceId !== ANY_DEVICE)?.deviceId;

  return listKeyOrders(trigger).flatMap((order) =>
    (order.modifiers.length > 0 ? [0, rival.longPressMs] : [0]).flatMap((modifierLeadMs) =>
      longHoldsMs.map((longHoldMs) => ({ ...order, modifierLeadMs, longHoldMs, rivalDeviceId })),
    ),
  );
}

/** Returns the times of the last press. */
export function playInput(simulation, input, lastStepHoldMs) {
  const { clock } = simulation;
  const sendKey = (key, edge) =>
    simulation.sendKey(key, edge, key.deviceId === ANY_DEVICE ? input.rivalDeviceId : key.deviceId);

  function playStep(keys, holdMs) {
    const downMs = clock.getTimeMs();
    for (const key of keys) {
      sendKey(key, 'down');
      if (isAssistantKey(key.keyCode)) sendKey(key, 'up');
    }
    clock.advanceBy(holdMs + (keys[0].clickType === 'LONG' ? input.longHoldMs : 0));
    keys.filter((key) => !isInstantKey(key)).forEach((key) => sendKey(key, 'up'));
    const upMs = isInstantKey(keys.at(-1)) ? downMs : clock.getTimeMs();
    clock.advanceBy(TAP_MS);
    return { downMs, upMs };
  }

  for (const modifier of input.modifiers) {
    sendKey(modifier, 'down');
    clock.advanceBy(input.modifierLeadMs);
  }
  input.steps.slice(0, -1).forEach((keys) => playStep(keys, TAP_MS));
  const lastPress = playStep(input.steps.at(-1), lastStepHoldMs);
  input.modifiers.forEach((modifier) => sendKey(modifier, 'up'));
  clock.advanceBy(SETTLE_MS);
  return lastPress;
}

/** Starts the engine with all the key maps. `firingTimesMs` collects the firings of `keyMap`. */
export function startSimulation(keyMap, ...otherKeyMaps) {
  const firingTimesMs = [];
  const simulation = new Simulation([keyMap, ...otherKeyMaps], {
    layouts: [],
    onEvent: ({ event, keyMap: keyMapId, t }) => {
      if (event === 'fired' && keyMapId === keyMap.id) firingTimesMs.push(t);
    },
  });
  return { simulation, firingTimesMs };
}

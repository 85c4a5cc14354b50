import { isAssistantKey } from '../../services/keys/keyCodes';
import { ANY_DEVICE } from '../../services/model/trigger';
import { getParallelPressKeys } from '../../services/model/triggerDefect';
import { Simulation } from '../engine/support/Simulation';

export const UNTIL_RELEASE = 'UNTIL_RELEASE';

/** The length of a Short press, and of the gap between two presses. */
const TAP_MS = 10;
/** Longer than every timeout of a trigger. */
const SETTLE_MS = 10_000;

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
function listInputs(trigger, rival) {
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
function playInput(simulation, input, lastStepHoldMs) {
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

/**
 * Enters the trigger of `keyMap` on the engine, in every way, while `rivalKeyMap` is live. Returns
 * its longest timed wait in milliseconds, or else `UNTIL_RELEASE`, or `undefined` if it never waits.
 */
export function measureWait(keyMap, rivalKeyMap) {
  const { trigger } = keyMap;
  const firingTimesMs = [];
  const simulation = new Simulation([keyMap, rivalKeyMap], {
    layouts: [],
    onEvent: ({ event, keyMap: keyMapId, t }) => {
      if (event === 'fired' && keyMapId === keyMap.id) firingTimesMs.push(t);
    },
  });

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

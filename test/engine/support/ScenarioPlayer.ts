import { buildKey } from '../../support/builders';
import { FAILING_TEXT } from './arbitraries';
import { Simulation } from './Simulation';

/** Plays the random steps of `stepArbitrary`, and shows every event to each of `invariants`. */
export class ScenarioPlayer {
  simulation;
  #keyMaps;
  #heldKeys = [];
  #keysWithLostUp = new Map();
  #lastDownMs = -1;

  constructor(keyMaps, invariants, onExchange?) {
    this.#keyMaps = keyMaps;
    const findKeyMap = (id) => this.#keyMaps.find((keyMap) => keyMap.id === id);
    this.simulation = new Simulation(keyMaps, {
      onEvent: (event) => invariants.forEach((invariant) => invariant.onEvent(event, findKeyMap)),
      onExchange,
      failCall: (call) => (call.text === FAILING_TEXT ? 'It failed.' : undefined),
      failGesture: (strokes) =>
        strokes.filter((stroke) => !stroke.isContinuation).length > 1 ? 'Refused.' : undefined,
    });
  }

  playStep(step) {
    this.simulation.clock.advanceBy(step.delayMs);
    const heldKey = this.#heldKeys[step.heldKeyIndex % this.#heldKeys.length];
    switch (step.type) {
      case 'down':
        return this.#pressKey(step);
      case 'repeat':
        return heldKey?.key.source === 'KEY' && this.#sendKey(heldKey, 'repeat');
      case 'up':
        return heldKey && this.#sendKey(this.#removeHeldKey(heldKey), 'up');
      case 'loseUp':
        return heldKey && this.#keysWithLostUp.set(heldKey.id, this.#removeHeldKey(heldKey));
      case 'disconnect':
        return this.simulation.sendCommand('disconnect', { deviceId: step.deviceId });
      case 'setFacts':
        return this.simulation.setFacts(step.facts);
      case 'editKeyMap':
        return this.#editKeyMap(step);
      case 'setPaused':
        return this.setPaused(step.isPaused);
      case 'touchScreen':
        return this.simulation.touchScreen();
    }
  }

  setPaused(isPaused) {
    this.simulation.sendCommand(
      'setPause',
      isPaused ? { pause: { isStartedByAction: false } } : {},
    );
  }

  releaseAllKeys() {
    for (const heldKey of [...this.#heldKeys, ...this.#keysWithLostUp.values()])
      this.#sendKey(heldKey, 'up');
    this.#heldKeys = [];
    this.#keysWithLostUp.clear();
  }

  #pressKey({ keyName, deviceId }) {
    // The log identifies a press by the time of its down.
    if (this.simulation.clock.getTimeMs() === this.#lastDownMs) this.simulation.clock.advanceBy(1);
    this.#lastDownMs = this.simulation.clock.getTimeMs();
    const heldKey = this.#removeHeldKey({
      id: `${keyName}@${deviceId}`,
      key: buildKey(keyName),
      deviceId,
    });
    if (heldKey.key.source !== 'FINGERPRINT') this.#heldKeys.push(heldKey);
    this.#sendKey(heldKey, 'down');
  }

  #removeHeldKey(heldKey) {
    this.#heldKeys = this.#heldKeys.filter(({ id }) => id !== heldKey.id);
    return heldKey;
  }

  #sendKey({ key, deviceId }, edge) {
    this.simulation.sendKey(key, edge, deviceId);
  }

  #editKeyMap({ keyMapId, keyMap }) {
    const otherKeyMaps = this.#keyMaps.filter(({ id }) => id !== keyMapId);
    this.#keyMaps = keyMap ? [...otherKeyMaps, { ...keyMap, id: keyMapId }] : otherKeyMaps;
    this.simulation.setKeyMaps(this.#keyMaps);
  }
}

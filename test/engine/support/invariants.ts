import assert from 'node:assert/strict';

// Each invariant sees every event through `onEvent`. `assertSettled` applies once the engine is idle.

/** Every auto-repeat and up gets its down's verdict. */
export class VerdictInvariant {
  #verdictsByKey = new Map();

  onEvent({ t, event, keyCode, deviceId, edge, consumed }) {
    if (event !== 'verdict') return;
    const key = `${keyCode}@${deviceId}`;
    if (edge === 'down') this.#verdictsByKey.set(key, consumed);
    assert.equal(consumed, this.#verdictsByKey.get(key) ?? false, `Verdict of ${edge} at ${t}`);
    if (edge === 'up') this.#verdictsByKey.delete(key);
  }

  assertSettled() {
    assert.equal(this.#verdictsByKey.size, 0, 'Keys without an up');
  }
}

/** Every consumed press is consumed by a trigger or given back, exactly once. No other press is. */
export class PressAccountingInvariant {
  #pressesByDownMs = new Map();

  onEvent(entry, findKeyMap) {
    if (entry.event === 'verdict' && entry.edge === 'down')
      this.#getPress(entry.t).isConsumed = entry.consumed;
    if (entry.event === 'gaveBack') this.#getPress(entry.downMs).giveBackCount++;
    if (entry.downTimes && findKeyMap(entry.keyMap).trigger.keys[0].consumeEvent) {
      for (const downMs of entry.downTimes) this.#getPress(downMs).isUsed = true;
    }
    if (entry.event === 'fired') {
      const { firedKeyMapIds } = this.#getPress(Math.max(...entry.downTimes));
      assert(!firedKeyMapIds.includes(entry.keyMap), `${entry.keyMap} fired twice at ${entry.t}`);
      firedKeyMapIds.push(entry.keyMap);
    }
  }

  assertSettled() {
    for (const [downMs, { isConsumed, isUsed, giveBackCount }] of this.#pressesByDownMs) {
      const hasVerdict = isConsumed !== undefined;
      const outcomeCount = giveBackCount + Number(isUsed && hasVerdict);
      assert.equal(outcomeCount, isConsumed ? 1 : 0, `Outcomes of the press at ${downMs}`);
    }
    this.#pressesByDownMs.clear();
  }

  #getPress(downMs) {
    if (!this.#pressesByDownMs.has(downMs)) {
      this.#pressesByDownMs.set(downMs, { isUsed: false, giveBackCount: 0, firedKeyMapIds: [] });
    }
    return this.#pressesByDownMs.get(downMs);
  }
}

/** Every key and touch that the engine puts down comes up, and every gesture carries the held touches. */
export class NothingStuckInvariant {
  #keyCodesDown = new Set();
  #pointerIdsDown = [];

  onEvent({ t, event, call, strokes }) {
    if (call?.edge === 'DOWN') this.#keyCodesDown.add(call.keyCode);
    if (call?.edge === 'UP') this.#keyCodesDown.delete(call.keyCode);
    if (event === 'gestureCancelled') this.#pointerIdsDown = [];
    if (event === 'gesture') {
      const getPointerIds = (flag) =>
        strokes
          .filter((stroke) => stroke[flag])
          .map(({ pointerId }) => pointerId)
          .sort();
      assert.equal(
        getPointerIds('isContinuation').join(),
        this.#pointerIdsDown.join(),
        `Pointers continued at ${t}`,
      );
      this.#pointerIdsDown = getPointerIds('willContinue');
    }
  }

  assertSettled() {
    assert.equal(this.#keyCodesDown.size, 0, 'Keys still down');
    assert.equal(this.#pointerIdsDown.length, 0, 'Touches still down');
  }
}

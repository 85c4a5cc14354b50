import { compileAction, compileEngineConfig } from '../../services/input/compile';
import { createStandIn } from '../stand-in/createStandIn';
import { FakeClock } from '../stand-in/engine/clock';
import { createKey } from '../stand-in/phone/keys';
import { ALL_GRANTED, type PhoneState } from '../stand-in/phone/phoneState';
import { buildAction, buildAppData, TEST_CONTEXT } from '../support/builders';

const ACTION_TIMEOUT_MS = 10_000;

/** Starts a stand-in on a fake clock, with the service running and every access granted. */
export function startStandIn(state: Partial<PhoneState> = {}) {
  const clock = new FakeClock();
  const { apiLevel = TEST_CONTEXT.apiLevel } = state;
  const context = { ...TEST_CONTEXT, apiLevel };
  const standIn = createStandIn(clock, { state: { ...ALL_GRANTED, ...state, apiLevel } });
  const { input, hardware } = standIn;

  return {
    ...standIn,
    clock,
    context,

    pushKeyMaps(keyMaps, layouts = []) {
      return input.setKeyMaps(
        JSON.stringify(compileEngineConfig(buildAppData(keyMaps, layouts), context)),
      );
    },

    pressKey(name: string | number, { holdMs = 50, ...options } = {}) {
      hardware.pressKey(createKey(name, options));
      clock.advanceBy(holdMs);
      hardware.releaseKey(createKey(name, options));
    },

    /** Runs one action to its end. Returns its failure reason, or `undefined` if it ran. */
    async runAction(type, params = {}) {
      const action = buildAction(type, params);
      await input.runAction(compileAction(action, context), 'tested-key-map');
      clock.advanceBy(ACTION_TIMEOUT_MS);
      const entry = (await input.readLog()).find((entry) => entry.action === action.id);
      if (!entry) throw new Error(`The log has no entry for the ${type} action`);
      return entry.reason;
    },

    /** Returns an array that receives the events. They arrive after the next `await`. */
    collectEvents(eventName) {
      const events = [];
      input.addListener(eventName, (event) => events.push(event));
      return events;
    },
  };
}

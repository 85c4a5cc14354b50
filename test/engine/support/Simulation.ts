import { compileEngineConfig } from '../../../services/input/compile';
import { FakeClock } from '../../stand-in/engine/clock';
import { EngineHost } from '../../stand-in/engine/EngineHost';
import { buildAppData, buildButton, buildLayout, TEST_CONTEXT } from '../../support/builders';

export const DEFAULT_DEVICE_ID = 'phone';

/** Monday 4 January 2027, 09:00 UTC. */
const DEFAULT_WALL_TIME = { epochMs: Date.UTC(2027, 0, 4, 9), utcOffsetMs: 0 };

const DEFAULT_FACTS = {
  screen: { ...TEST_CONTEXT.screen, density: 3 },
  foregroundApp: 'com.example.launcher',
  isHomeScreen: true,
  playingApps: [],
  hasNotificationAccess: true,
  isScreenOn: true,
  isLocked: false,
  isCharging: false,
  isKeyboardShowing: false,
  isInCall: false,
  isRinging: false,
  hasHeadphones: false,
  connectedDeviceIds: [],
  isFlashlightOn: false,
  ringerMode: 'NORMAL',
  isDndOn: false,
  isBatterySaverOn: false,
  isWifiOn: false,
  isScreenReaderOn: false,
  apiLevel: 36,
};

const DEFAULT_LAYOUTS = [buildLayout('layout', [buildButton('one'), buildButton('two')])];

/**
 * The real engine on a fake clock and a minimal phone. Every log entry, verdict, call and gesture
 * goes to `onEvent`. `failCall` and `failGesture` return a failure reason or `undefined`.
 */
export class Simulation {
  clock = new FakeClock();
  status;
  #host;
  #facts;
  #options;
  #cancelRunningGesture;

  constructor(keyMaps, options) {
    this.#options = options;
    this.#facts = { ...DEFAULT_FACTS, ...options.facts };
    const ports = {
      performCall: (call) => this.#performCall(call),
      dispatchGesture: (strokes, onEnded) => this.#dispatchGesture(strokes, onEnded),
      onLogEntry: (entry) => options.onEvent(entry),
      onStatusChanged: (status) => (this.status = status),
      onKeyMapEnabledChanged: (keyMap, enabled) => this.#emit('journal', { keyMap, enabled }),
      onKeyRecorded: (key) => this.#emit('recorded', key),
      onExchange: options.onExchange,
    };
    this.#host = new EngineHost(
      this.clock,
      ports,
      this.#facts,
      options.wallTime ?? DEFAULT_WALL_TIME,
    );
    this.setKeyMaps(keyMaps);
  }

  sendCommand(command, fields = {}) {
    this.#host.sendCommand({ command, ...fields });
  }

  setKeyMaps(keyMaps) {
    const data = buildAppData(keyMaps, this.#options.layouts ?? DEFAULT_LAYOUTS);
    this.sendCommand('setConfig', { config: compileEngineConfig(data, TEST_CONTEXT) });
  }

  setFacts(changedFacts) {
    this.#facts = { ...this.#facts, ...changedFacts };
    this.sendCommand('setPhoneState', { facts: this.#facts });
  }

  /** `key` is a `KeyIdentity`. Returns the verdict if it is a hardware key. */
  sendKey(key, edge, deviceId = DEFAULT_DEVICE_ID) {
    if (key.source === 'FLOATING_BUTTON')
      return this.sendCommand('button', { edge, buttonId: key.floatingButtonId });
    if (key.source === 'FINGERPRINT')
      return this.sendCommand('swipe', { direction: key.fingerprintGesture });
    const { keyCode, scanCode = 0 } = key;
    const consumed = this.#host.sendKey({ edge, keyCode, scanCode, deviceId });
    this.#emit('verdict', { keyCode, edge, deviceId, consumed });
    return consumed;
  }

  /** A real touch cancels the running gesture, as on Android. */
  touchScreen() {
    if (!this.#cancelRunningGesture) return;
    this.#emit('gestureCancelled', {});
    this.#cancelRunningGesture();
  }

  #performCall(call) {
    const failureReason = this.#options.failCall?.(call);
    this.#emit('call', { call, failureReason });
    return failureReason;
  }

  #dispatchGesture(strokes, onEnded) {
    const failureReason = this.#options.failGesture?.(strokes);
    if (failureReason) return failureReason;
    this.#emit('gesture', { strokes });
    if (this.#options.dropsGestureCallbacks) return undefined;
    this.#cancelRunningGesture?.();

    const durationMs = Math.max(...strokes.map((stroke) => stroke.startMs + stroke.durationMs));
    const endGesture = (wasCancelled) => {
      cancelTimer();
      this.#cancelRunningGesture = undefined;
      onEnded(wasCancelled);
    };
    const cancelTimer = this.clock.setTimer(this.clock.getTimeMs() + durationMs, () =>
      endGesture(false),
    );
    this.#cancelRunningGesture = () => endGesture(true);
    return undefined;
  }

  #emit(event, fields) {
    this.#options.onEvent({ t: this.clock.getTimeMs(), event, ...fields });
  }
}

import { createStore } from 'zustand/vanilla';

import { getKeyName } from '../../../services/keys/catalogue';
import { isAssistantKey, KEY_CODES } from '../../../services/keys/keyCodes';
import type { FingerprintGesture } from '../../../services/model/trigger';
import type { CancelTimer } from '../engine/clock';
import { kotlinFacade } from '../engine/kotlinFacade';
import { PACKAGES } from '../phone/apps';
import { openApp } from '../phone/calls/launchApp';
import { isAutoRepeated } from '../phone/defaultKeyEffect';
import { getKeyId, type PhysicalKey } from '../phone/keys';
import { isDeviceConnected } from '../phone/selectors';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { explainUndeliveredKey, isHatKey } from './keyDelivery';
import type { ServiceProcess } from './ServiceProcess';

const ASSISTANT_HOLD_MS = 500;
const FIRST_REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 50;

/** Each axis is from -1 to 1. An absent axis is at rest. */
export type GamepadMotion = { stickX?: number; stickY?: number; trigger?: number; hat?: number };

/** The physical inputs, and the route that Android gives each: to the service or past it. */
export class Hardware {
  /** The held keys, by `getKeyId`. */
  readonly heldKeys = createStore<Record<string, PhysicalKey>>(() => ({}));
  private readonly holdTimers = new Map<string, CancelTimer>();
  private motionClassifier = new kotlinFacade.JsMotionClassifier();

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly service: ServiceProcess,
  ) {
    service.events.on('recordEnded', () => {
      this.motionClassifier = new kotlinFacade.JsMotionClassifier();
    });
    phone.store.subscribe((state, previousState) => {
      for (const key of Object.values(this.heldKeys.getState())) {
        const wasConnected = isDeviceConnected(previousState, key.deviceId);
        if (wasConnected && !isDeviceConnected(state, key.deviceId)) this.releaseKey(key);
      }
    });
  }

  /**
   * Returns whether the service consumed the key. If not, the phone does what the key normally
   * does, unless `hasDefaultEffect` is false because the caller does that itself.
   */
  pressKey(key: PhysicalKey, hasDefaultEffect = true): boolean {
    this.cancelHoldTimer(key);
    this.heldKeys.setState({ [getKeyId(key)]: key });
    if (key.keyCode === KEY_CODES.POWER) {
      const assistKey = { ...key, keyCode: KEY_CODES.ASSIST };
      this.setHoldTimer(key, ASSISTANT_HOLD_MS, () => this.launchAssistant(assistKey));
      return false;
    }
    if (isAssistantKey(key.keyCode)) return this.launchAssistant(key);

    const undeliveredReason = this.findUndeliveredReason(key);
    if (undeliveredReason) {
      this.reportUndeliveredKey(key, undeliveredReason);
      if (isHatKey(this.phone.state, key)) this.moveGamepad({ hat: 1 });
    }
    const isConsumed = !undeliveredReason && this.service.sendKey({ ...key, edge: 'down' });
    if (!isConsumed && hasDefaultEffect) this.repeatDefaultEffect(key, FIRST_REPEAT_DELAY_MS);
    return isConsumed;
  }

  /** Returns whether the service consumed the key. */
  releaseKey(key: PhysicalKey): boolean {
    const wasTimerPending = this.cancelHoldTimer(key);
    this.heldKeys.setState(({ [getKeyId(key)]: _releasedKey, ...otherKeys }) => otherKeys, true);
    if (key.keyCode === KEY_CODES.POWER) {
      if (wasTimerPending) this.toggleScreen();
      return false;
    }
    if (isHatKey(this.phone.state, key)) this.moveGamepad({});
    if (isAssistantKey(key.keyCode) || this.findUndeliveredReason(key)) return false;
    return this.service.sendKey({ ...key, edge: 'up' });
  }

  swipeFingerprint(direction: FingerprintGesture): void {
    const { supportsFingerprintGestures, isScreenOn } = this.phone.state;
    if (!supportsFingerprintGestures || !isScreenOn) return;
    this.phone.effects.addFeedItem('KEY', `Fingerprint swipe ${direction.toLowerCase()}`);
    this.service.sendCommand({ command: 'swipe', direction });
  }

  /** Motion never reaches the service. Knurl's own window notices it during a recording. */
  moveGamepad({ stickX = 0, stickY = 0, trigger = 0, hat = 0 }: GamepadMotion): void {
    const isRecording = this.service.runtime.getState().status?.isRecording;
    if (!isRecording || this.phone.state.foregroundApp !== PACKAGES.knurl) return;
    const kind = this.motionClassifier.classifySample([stickX, stickY], [trigger], hat, 0);
    if (kind === 'JOYSTICK' || kind === 'ANALOG_TRIGGER' || kind === 'HAT_DPAD') {
      this.service.events.emit('unsupportedInput', { kind });
    }
  }

  private findUndeliveredReason(key: PhysicalKey): string | undefined {
    return explainUndeliveredKey(this.phone.state, this.service.runtime.getState().status, key);
  }

  private reportUndeliveredKey(key: PhysicalKey, undeliveredReason: string): void {
    const keyName = getKeyName(key.keyCode, key.scanCode);
    this.phone.effects.addFeedItem('KEY', `${keyName} can't be remapped. ${undeliveredReason}`);
  }

  private toggleScreen(): void {
    const isScreenOn = !this.phone.state.isScreenOn;
    this.phone.setState(isScreenOn ? { isScreenOn } : { isScreenOn, isLocked: true });
    this.phone.effects.addFeedItem('KEY', `Side key: screen ${isScreenOn ? 'on' : 'off'}`);
  }

  private launchAssistant(key: PhysicalKey): boolean {
    if (this.phone.state.sideKey === 'SELECTED') {
      const isConsumed = this.service.sendKey({ ...key, edge: 'down' });
      this.service.sendKey({ ...key, edge: 'up' });
      if (isConsumed) return true;
    } else {
      this.reportUndeliveredKey(key, "Knurl isn't the phone's assistant app.");
    }
    this.phone.runOperation(({ state }) => openApp(state, PACKAGES.assistant));
    this.phone.effects.addFeedItem('KEY', 'Opened Assistant');
    return false;
  }

  private repeatDefaultEffect(key: PhysicalKey, nextDelayMs: number): void {
    this.phone.passKey(key);
    if (!isAutoRepeated(key.keyCode)) return;
    this.setHoldTimer(key, nextDelayMs, () => this.repeatDefaultEffect(key, REPEAT_INTERVAL_MS));
  }

  private setHoldTimer(key: PhysicalKey, delayMs: number, callback: () => void): void {
    const { clock } = this.phone;
    const cancelTimer = clock.setTimer(clock.getTimeMs() + delayMs, () => {
      this.holdTimers.delete(getKeyId(key));
      callback();
    });
    this.holdTimers.set(getKeyId(key), cancelTimer);
  }

  /** Returns whether a timer was pending. */
  private cancelHoldTimer(key: PhysicalKey): boolean {
    this.holdTimers.get(getKeyId(key))?.();
    return this.holdTimers.delete(getKeyId(key));
  }
}

import { produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceCall } from '../../../services/actions/nativeCall';
import type { InputDevice } from '../../../services/input/serviceState';
import type { Clock } from '../engine/clock';
import { CallFailure } from '../engine/phoneLogic';
import type { TouchStroke, WallTime } from '../engine/protocol';
import { sendTouchToApp } from './appTouches';
import type { PhoneContext } from './calls/context';
import { performGlobalAction } from './calls/globalAction';
import { performDeviceCall } from './calls/performDeviceCall';
import { applyDefaultEffect } from './defaultKeyEffect';
import type { PhysicalKey } from './keys';
import { PhoneEffects } from './PhoneEffects';
import type { PhoneState } from './phoneState';
import { isDeviceConnected } from './selectors';
import { getShiftMs, type LocalTimeChange } from './wallClock';

/** Bounds the memory of a simulator in which a fast repeat is left running. */
const MAX_RECORD_COUNT = 10_000;

function appendRecord<Item>(records: Item[], record: Item): void {
  if (records.push(record) > MAX_RECORD_COUNT) records.shift();
}

function describeGesture(strokes: TouchStroke[]): string {
  const descriptions = strokes.map(({ points, willContinue }) => {
    const [start, end] = [points[0], points.at(-1)].map((point) => `(${point?.x}, ${point?.y})`);
    if (start !== end) return `from ${start} to ${end}`;
    return willContinue ? `held at ${start}` : `at ${start}`;
  });
  return `Touch ${[...new Set(descriptions)].join(' and ')}`;
}

/** The state of a phone, and what each device call and gesture does to it. */
export class SimulatedPhone {
  readonly store: StoreApi<PhoneState>;
  readonly effects = new PhoneEffects();
  readonly calls: { timeMs: number; call: DeviceCall; failureReason?: string }[] = [];
  readonly gestures: { timeMs: number; strokes: TouchStroke[] }[] = [];
  private readonly startTimeMs: number;
  private cancelRunningGesture?: () => void;

  constructor(
    readonly clock: Clock,
    state: PhoneState,
    private readonly startWallTime: WallTime,
  ) {
    this.store = createStore(() => state);
    this.startTimeMs = clock.getTimeMs();
  }

  get state(): PhoneState {
    return this.store.getState();
  }

  /** Sets fields directly, with none of the side effects that a real change would have. */
  setState(changes: Partial<PhoneState>): void {
    this.store.setState(changes);
  }

  /** Runs `operation` on a draft of the state, which is discarded if `operation` throws. */
  runOperation<Result>(operation: (context: PhoneContext) => Result): Result {
    let result!: Result;
    const nextState = produce(this.state, (state) => {
      result = operation({ state, effects: this.effects, wallTime: this.getWallTime() });
    });
    this.store.setState(nextState, true);
    return result;
  }

  setDeviceConnected(device: InputDevice, isConnected: boolean): void {
    if (isDeviceConnected(this.state, device.id) === isConnected) return;
    const otherDevices = this.state.inputDevices.filter(({ id }) => id !== device.id);
    this.setState({ inputDevices: isConnected ? [...otherDevices, device] : otherDevices });
  }

  getWallTime(): WallTime {
    const elapsedMs = this.clock.getTimeMs() - this.startTimeMs;
    const epochMs = this.startWallTime.epochMs + elapsedMs + this.state.clockShiftMs;
    return { ...this.startWallTime, epochMs };
  }

  setLocalTime(change: LocalTimeChange): void {
    const shiftMs = getShiftMs(this.getWallTime(), change);
    this.setState({ clockShiftMs: this.state.clockShiftMs + shiftMs });
  }

  /** The navigation bar's buttons are not key events, so the service never sees them. */
  pressNavigationButton(action: 'BACK' | 'HOME' | 'RECENTS'): void {
    this.runOperation((context) => performGlobalAction(context, action));
  }

  /** Does what `key` normally does. */
  passKey(key: PhysicalKey): void {
    const description = this.runOperation((context) => applyDefaultEffect(context, key));
    this.effects.addFeedItem('KEY', description);
  }

  /** Returns the failure reason, or `undefined` on success. */
  performCall(call: DeviceCall): string | undefined {
    let failureReason: string | undefined;
    try {
      const description = this.runOperation((context) => performDeviceCall(context, call));
      if (description) this.effects.addFeedItem('ACTION', description);
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
      failureReason = error.message;
    }
    appendRecord(this.calls, { timeMs: this.clock.getTimeMs(), call, failureReason });
    return failureReason;
  }

  /** As on Android, a new gesture cancels the one that is running. */
  dispatchGesture(strokes: TouchStroke[], onEnded: (wasCancelled: boolean) => void): undefined {
    this.cancelGesture();
    const timeMs = this.clock.getTimeMs();
    appendRecord(this.gestures, { timeMs, strokes });
    this.effects.showTouches(strokes);
    this.effects.addFeedItem('ACTION', describeGesture(strokes));

    const durationMs = Math.max(...strokes.map((stroke) => stroke.startMs + stroke.durationMs));
    const endGesture = (wasCancelled: boolean) => {
      cancelTimer();
      this.cancelRunningGesture = undefined;
      if (wasCancelled) {
        this.effects.showTouches([]);
      } else {
        this.runOperation(({ state }) =>
          strokes.forEach((stroke) => sendTouchToApp(state, stroke)),
        );
      }
      onEnded(wasCancelled);
    };
    const cancelTimer = this.clock.setTimer(timeMs + durationMs, () => endGesture(false));
    this.cancelRunningGesture = () => endGesture(true);
  }

  /** Also what a real finger on the screen does to an injected gesture. */
  cancelGesture(): void {
    this.cancelRunningGesture?.();
  }
}

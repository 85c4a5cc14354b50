import type { DeviceCall } from '../../../services/actions/nativeCall';
import type { Point } from '../../../services/actions/nativeGesture';
import type { RingerMode } from '../../../services/constraints/types';
import type { CompiledMacro, EngineConfig } from '../../../services/input/engineConfig';
import type { RecordedKeyEvent } from '../../../services/input/InputService';
import type { ServiceState } from '../../../services/input/serviceState';
import type { LogEntry } from '../../../services/model/logEntry';
import type { ClickType, FingerprintGesture } from '../../../services/model/trigger';

/** Mirrors the Kotlin class `PhoneState`. */
export type PhoneFacts = {
  screen: ServiceState['screen'];
  foregroundApp?: string;
  isHomeScreen: boolean;
  playingApps: string[];
  hasNotificationAccess: boolean;
  isScreenOn: boolean;
  isLocked: boolean;
  isCharging: boolean;
  isKeyboardShowing: boolean;
  isInCall: boolean;
  isRinging: boolean;
  hasHeadphones: boolean;
  connectedDeviceIds: string[];
  isFlashlightOn: boolean;
  ringerMode: RingerMode;
  isDndOn: boolean;
  isBatterySaverOn: boolean;
  isWifiOn: boolean;
  isScreenReaderOn: boolean;
  apiLevel: number;
};

/** Mirrors the Kotlin class `TouchStroke`. */
export type TouchStroke = {
  pointerId: number;
  points: Point[];
  startMs: number;
  durationMs: number;
  isContinuation: boolean;
  willContinue: boolean;
};

export type Pause = { isStartedByAction: boolean; endEpochMs?: number };

export type WallTime = { epochMs: number; utcOffsetMs: number };

/** Mirrors the Kotlin class `EngineStatus`. */
export type EngineStatus = {
  pause?: Pause;
  isRecording: boolean;
  isTestRunning: boolean;
  activeLayers: string[];
  hiddenLayoutIds: string[];
  visibleButtonIds: string[];
  needsMediaButtons: boolean;
  needsScreenOffVolume: boolean;
};

export type KeyInput = {
  edge: 'down' | 'repeat' | 'up';
  keyCode: number;
  scanCode: number;
  deviceId: string;
};

/** One call into the engine. Each maps to a method of the Kotlin class `Engine`. */
export type EngineCommand =
  // `enabledOverrides` holds the unacknowledged journal entries, by key map id.
  | {
      command: 'setConfig';
      config: EngineConfig;
      enabledOverrides?: { keyMapId: string; enabled: boolean }[];
    }
  | { command: 'setPhoneState'; facts: PhoneFacts }
  // The wall clock advances with the monotonic clock from here on.
  | { command: 'setWallTime'; wallTime: WallTime }
  | { command: 'setPause'; pause?: Pause }
  | { command: 'setHiddenLayouts'; layoutIds: string[] }
  | ({ command: 'key' } & KeyInput)
  | { command: 'button'; edge: 'down' | 'up'; buttonId: string }
  | { command: 'clickButton'; buttonId: string; clickType: ClickType }
  | { command: 'swipe'; direction: FingerprintGesture }
  | { command: 'disconnect'; deviceId: string }
  | { command: 'startRecording'; durationMs: number }
  | { command: 'stopRecording' }
  | { command: 'runTestMacro'; keyMapId: string; macro: CompiledMacro }
  | { command: 'stopMacros' }
  | { command: 'stop' };

/** The messages that only `EngineHost` sends. */
export type HostCommand =
  | { command: 'start'; facts: PhoneFacts; wallTime: WallTime }
  | { command: 'wakeUp' }
  | { command: 'result'; requestId: number; failureReason?: string }
  | { command: 'gestureEnded'; requestId: number; wasCancelled: boolean };

export type TimedCommand = (EngineCommand | HostCommand) & { t: number };

/** One call from the engine to a port, or a key's verdict. */
export type EngineEffect =
  | { effect: 'verdict'; consumed: boolean }
  | { effect: 'setWakeUp'; atMs?: number }
  | { effect: 'performCall'; requestId: number; call: DeviceCall }
  | { effect: 'dispatchGesture'; requestId: number; strokes: TouchStroke[] }
  // `actionLabel` accompanies a `failed` entry.
  | { effect: 'log'; entry: LogEntry; actionLabel?: string }
  | { effect: 'status'; status: EngineStatus }
  | { effect: 'keyMapEnabled'; keyMapId: string; enabled: boolean }
  | { effect: 'keyRecorded'; event: Omit<RecordedKeyEvent, 'deviceName'> };

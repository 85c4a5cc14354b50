import type { Access } from '../common/access';
import type { ScreenSize } from '../common/screen';
import type { LogEntry } from '../model/logEntry';
import type { FingerprintGesture } from '../model/trigger';
import type { CompiledAction, CompiledLayout, CompiledMacro } from './engineConfig';
import type { ServiceState } from './serviceState';

/** An `Access` opens its settings page or, for a runtime permission, Android's prompt. */
export type SettingsPage =
  Access | 'ACCESSIBILITY' | 'APP_INFO' | 'BATTERY' | 'ASSISTANT' | 'KEYBOARDS' | 'KEYBOARD_PICKER';

export type InstalledApp = { packageName: string; label: string };
export type LabelledId = { id: string; label: string };
export type AppShortcut = { uri: string; label?: string; packageName?: string };
export type Screenshot = ScreenSize & { uri: string };

/** A fingerprint swipe has `keyCode` 0 and arrives as a down and an up with the same `timeMs`. */
export type RecordedKeyEvent = {
  keyCode: number;
  scanCode: number;
  fingerprintGesture?: FingerprintGesture;
  deviceId: string;
  deviceName: string;
  edge: 'down' | 'up';
  timeMs: number;
};

/** A change that a macro made to a stored key map. `sequence` increases with each entry. */
export type JournalEntry = { sequence: number; keyMapId: string; enabled: boolean };

export type InputServiceEvents = {
  state: ServiceState;
  /** Emitted only while recording. */
  key: RecordedKeyEvent;
  recordEnded: Record<string, never>;
  /** Emitted only while recording. HAT_DPAD is a D-pad that needs Knurl's keyboard. */
  unsupportedInput: { kind: 'JOYSTICK' | 'ANALOG_TRIGGER' | 'HAT_DPAD' };
  /** The service also shows a toast that names the action, whichever app is in the foreground. */
  actionFailed: { actionId: string; reason: string };
  /** New entries, oldest first, batched so that fast repeats do not flood the JavaScript thread. */
  log: { entries: LogEntry[] };
  journalChanged: Record<string, never>;
};

export type Subscription = { remove(): void };

/**
 * The bridge to the accessibility service. The calls marked "Needs the service" reject with the
 * code SERVICE_OFF while it is not running; the others always work.
 */
export interface InputService {
  getState(): Promise<ServiceState>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Atomically stores a serialized `EngineConfig`, and applies it if the service is running. */
  setKeyMaps(json: string): Promise<void>;
  /** The value survives a restart. */
  setPaused(isPaused: boolean): Promise<void>;

  /** Needs the service. */
  startRecord(durationMs: number): Promise<void>;
  stopRecord(): Promise<void>;

  /** Needs the service. Previews a layout over other apps. Its buttons trigger nothing. */
  showOverlay(layout: CompiledLayout): Promise<void>;
  hideOverlay(): Promise<void>;

  /** Needs the service. Runs one action as `runMacro` does. */
  runAction(action: CompiledAction, keyMapId: string): Promise<void>;
  /** Needs the service. Runs a macro as if its trigger had been pressed and released. */
  runMacro(macro: CompiledMacro, keyMapId: string): Promise<void>;
  stopMacros(): Promise<void>;

  /** Returns the newest entries of the in-memory log, oldest first. */
  readLog(): Promise<LogEntry[]>;
  clearLog(): Promise<void>;

  /** Unacknowledged entries override `enabled` in every config that the service applies. */
  readJournal(): Promise<JournalEntry[]>;
  /** Removes the entries up to and including `sequence`. */
  acknowledgeJournal(sequence: number): Promise<void>;

  listApps(): Promise<InstalledApp[]>;
  /** Returns an image URI, or null if the app is not installed. */
  getAppIcon(packageName: string): Promise<string | null>;
  listKeyboards(): Promise<LabelledId[]>;
  /** Each `id` is a content URI. */
  listSounds(): Promise<LabelledId[]>;
  listShortcutProviders(): Promise<(LabelledId & { packageName: string })[]>;
  /** Opens the provider's own screen. Returns null if the user cancels. */
  createAppShortcut(providerId: string): Promise<AppShortcut | null>;

  /**
   * Needs the service and API 30. Moves Knurl to the background, captures the screen after
   * `delayMs` and returns to Knurl.
   */
  captureScreenshot(delayMs: number): Promise<Screenshot>;

  setSideKeyEnabled(isEnabled: boolean): Promise<void>;
  /** Needs the service. */
  setMouseCapture(isEnabled: boolean): Promise<void>;
  /** Needs the service. */
  confirmMouseCapture(): Promise<void>;

  addListener<Name extends keyof InputServiceEvents>(
    eventName: Name,
    listener: (event: InputServiceEvents[Name]) => void,
  ): Subscription;
}

export const SERVICE_OFF = 'SERVICE_OFF';

export function isServiceOffError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === SERVICE_OFF;
}

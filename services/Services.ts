import type { InputService, Screenshot, Subscription } from './input/InputService';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Text files in the app's private directory, addressed by file name. */
export interface PrivateFiles {
  /** Returns null if the file does not exist. */
  readText(fileName: string): Promise<string | null>;
  /** Replaces the file atomically. */
  writeText(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export type PickedFile = { name: string; sizeBytes?: number; readBytes(): Promise<Uint8Array> };

/** Each call returns null if the user cancels. */
export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
  pickImage(): Promise<Screenshot | null>;
}

export interface ShareSheet {
  shareJsonFile(fileName: string, json: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** A keyboard's arrow keys are the directions, and its Enter is CENTER. */
export type DpadKey = 'LEFT' | 'UP' | 'DOWN' | 'RIGHT' | 'CENTER';

export interface Dpad {
  /** While the view has the focus, `keys` go to `onKeyDown` and do not move the focus or click. */
  captureKeys(
    viewTag: number,
    keys: readonly DpadKey[],
    onKeyDown: (key: DpadKey) => void,
  ): Subscription;
}

export type DeviceInfo = { model: string; androidVersion: string; appVersion: string };

/** Everything platform-specific that the app uses. An entry point constructs and injects it. */
export type Services = {
  input: InputService;
  storage: KeyValueStorage;
  files: PrivateFiles;
  picker: FilePicker;
  share: ShareSheet;
  dpad: Dpad;
  device: DeviceInfo;
};

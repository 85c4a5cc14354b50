import type { NativeCall } from '../actions/nativeCall';
import type { Condition } from '../constraints/types';
import type { Loop } from '../model/keyMap';
import type { FloatingButton } from '../model/layout';
import type { ClickType, KeyIdentity } from '../model/trigger';

export const ENGINE_CONFIG_VERSION = 1;

export type CompiledAction = {
  id: string;
  /** Names the action in the toast that reports its failure. */
  label: string;
  call: NativeCall;
  delayAfterMs: number;
  repeat?: { intervalMs: number; limit?: number; stopOnRelease: boolean };
};

export type CompiledMacro = { actions: CompiledAction[]; loop?: Loop };

export type CompiledTrigger = {
  /** An absent `deviceId` matches any device. */
  keys: (KeyIdentity & { deviceId?: string; clickType: ClickType; consumeEvent: boolean })[];
  isParallel: boolean;
  pressCount: number;
  longPressMs: number;
  doublePressMs: number;
  sequenceTimeoutMs: number;
  parallelWindowMs: number;
  vibrate: boolean;
};

export type CompiledKeyMap = {
  id: string;
  enabled: boolean;
  /** Absent if the trigger has a defect or a missing button. RUN_KEYMAP can still run the macro. */
  trigger?: CompiledTrigger;
  macro: CompiledMacro;
  constraintMode: 'AND' | 'OR';
  constraints: { id: string; condition: Condition }[];
};

export type CompiledButton = FloatingButton & { labelColor: string; labelSizeDp: number };

export type CompiledLayout = { id: string; buttons: CompiledButton[] };

/** The payload of `InputService.setKeyMaps`: all that the service needs to run with no JavaScript. */
export type EngineConfig = {
  version: typeof ENGINE_CONFIG_VERSION;
  keyMaps: CompiledKeyMap[];
  layouts: CompiledLayout[];
  settings: { showServiceNotification: boolean };
};

import { z } from 'zod';

import { createIntegerSchema, idSchema, makeOptional } from '../common/schema';
import { LIMITS, RANGES } from './limits';

export const ANY_DEVICE = 'ANY';
export const DEFAULT_PARALLEL_WINDOW_MS = 200;

export const CLICK_TYPES = ['SHORT', 'LONG', 'DOUBLE'] as const;
export const FINGERPRINT_GESTURES = ['UP', 'DOWN', 'LEFT', 'RIGHT'] as const;

/** A hand-typed "any" would otherwise be a descriptor that no device has. */
const deviceIdSchema = idSchema.overwrite((id) =>
  id.trim().toUpperCase() === ANY_DEVICE ? ANY_DEVICE : id,
);

export const triggerKeySchema = z.object({
  id: idSchema,
  source: z.enum(['KEY', 'FLOATING_BUTTON', 'FINGERPRINT']),
  keyCode: makeOptional(createIntegerSchema(RANGES.inputCode)),
  scanCode: makeOptional(createIntegerSchema(RANGES.inputCode)),
  floatingButtonId: makeOptional(idSchema),
  fingerprintGesture: makeOptional(z.enum(FINGERPRINT_GESTURES)),
  deviceId: deviceIdSchema,
  deviceName: makeOptional(z.string()),
  clickType: z.enum(CLICK_TYPES),
  consumeEvent: z.boolean(),
});

export const triggerSchema = z.object({
  keys: z.array(triggerKeySchema).min(1).max(LIMITS.keysPerTrigger),
  mode: z.enum(['PARALLEL', 'SEQUENCE', 'UNDEFINED']),
  pressCount: createIntegerSchema(RANGES.pressCount),
  longPressMs: createIntegerSchema(RANGES.longPressMs),
  doublePressMs: createIntegerSchema(RANGES.doublePressMs),
  sequenceTimeoutMs: createIntegerSchema(RANGES.sequenceTimeoutMs),
  parallelWindowMs: makeOptional(createIntegerSchema(RANGES.parallelWindowMs)),
  vibrate: z.boolean(),
});

export type ClickType = (typeof CLICK_TYPES)[number];
export type FingerprintGesture = (typeof FINGERPRINT_GESTURES)[number];
export type TriggerKey = z.infer<typeof triggerKeySchema>;
export type Trigger = z.infer<typeof triggerSchema>;

/** The fields that say which key, button or swipe is meant, whatever its device. */
export type KeyIdentity = Pick<
  TriggerKey,
  'source' | 'keyCode' | 'scanCode' | 'floatingButtonId' | 'fingerprintGesture'
>;

/** Returns a string that is equal for equal keys. The scan code counts only for key code 0. */
export function getKeyIdentity(key: KeyIdentity): string {
  switch (key.source) {
    case 'KEY':
      return key.keyCode ? String(key.keyCode) : `scan:${key.scanCode ?? 0}`;
    case 'FLOATING_BUTTON':
      return `button:${key.floatingButtonId}`;
    case 'FINGERPRINT':
      return `swipe:${key.fingerprintGesture}`;
  }
}

/** Floating buttons and swipes have no device, whatever their `deviceId`. */
export function acceptsAnyDevice({ source, deviceId }: TriggerKey): boolean {
  return source !== 'KEY' || deviceId === ANY_DEVICE;
}

/** Whether one physical press could match both keys. */
export function canMatchSamePress(first: TriggerKey, second: TriggerKey): boolean {
  const sharesDevice =
    acceptsAnyDevice(first) || acceptsAnyDevice(second) || first.deviceId === second.deviceId;
  return sharesDevice && getKeyIdentity(first) === getKeyIdentity(second);
}

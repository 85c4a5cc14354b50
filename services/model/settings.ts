import { z } from 'zod';

import { createIntegerSchema } from '../common/schema';
import { RANGES } from './limits';

export const settingsSchema = z.object({
  defaultLongPressMs: createIntegerSchema(RANGES.longPressMs),
  defaultDoublePressMs: createIntegerSchema(RANGES.doublePressMs),
  defaultDelayMs: createIntegerSchema(RANGES.delayAfterMs),
  /** Whether a new trigger vibrates. */
  vibrate: z.boolean(),
  showServiceNotification: z.boolean(),
  onboardingDone: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultLongPressMs: 500,
  defaultDoublePressMs: 300,
  defaultDelayMs: 0,
  vibrate: false,
  showServiceNotification: true,
  onboardingDone: false,
};

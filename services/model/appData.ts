import { z } from 'zod';

import { keyMapSchema } from './keyMap';
import { floatingLayoutSchema } from './layout';
import { LIMITS } from './limits';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** Everything that the user has stored. */
export const appDataSchema = z.object({
  keyMaps: z.array(keyMapSchema).max(LIMITS.keyMapCount),
  layouts: z.array(floatingLayoutSchema).max(LIMITS.layoutCount),
  settings: settingsSchema,
});

export type AppData = z.infer<typeof appDataSchema>;

export const EMPTY_APP_DATA: AppData = { keyMaps: [], layouts: [], settings: DEFAULT_SETTINGS };

import { z } from 'zod';

import { appDataSchema, type AppData } from '../model/appData';
import { serializeKeyMaps } from '../model/keyMapJson';

const STORAGE_VERSION = 1;

/** The part of `AppData` that one storage key holds. */
export type Section = keyof AppData;

/** In write order. */
export const SECTIONS = ['layouts', 'keyMaps', 'settings'] as const satisfies Section[];

export const STORAGE_KEYS: Record<Section, string> = {
  keyMaps: 'keymaps',
  layouts: 'layouts',
  settings: 'settings',
};

const storedValueSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

export function serializeSection(data: AppData, section: Section): string {
  const json =
    section === 'keyMaps' ? serializeKeyMaps(data.keyMaps) : JSON.stringify(data[section]);
  return `{"version":${STORAGE_VERSION},"data":${json}}`;
}

/** Serializes any value in the same versioned envelope as a section. */
export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Returns `undefined` for null, invalid JSON, another version, or data that fails `schema`. */
export function parseStoredValue<Data>(
  text: string | null,
  schema: z.ZodType<Data>,
): Data | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(storedValueSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

/** Returns an object that holds only `section`, or `undefined` if `text` is unreadable. */
export function parseSection(text: string | null, section: Section): Partial<AppData> | undefined {
  const value = parseStoredValue<AppData[Section]>(text, appDataSchema.shape[section]);
  return value && { [section]: value };
}

/** As `parseSection`, for a value that is known to satisfy the section's schema. */
export function parseValidatedSection(
  text: string,
  section: Section,
): Partial<AppData> | undefined {
  const value = parseStoredValue(text, z.custom<AppData[Section]>());
  return value && { [section]: value };
}

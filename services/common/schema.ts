import { z } from 'zod';

export type Range = { readonly min: number; readonly max: number };

export const idSchema = z.string().min(1);

export function createIntegerSchema({ min, max }: Range) {
  return z.number().int().min(min).max(max);
}

/** Accepts an absent or null value and yields `undefined` for both. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

/** Accepts #RGB and #RRGGBB, with or without the "#", and yields #RRGGBB. */
export const colorSchema = z
  .string()
  .trim()
  .regex(/^#?([0-9a-f]{3}|[0-9a-f]{6})$/i, 'Use a hex colour such as #B93D0B')
  .transform((color) => {
    const digits = color.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

/** Accepts a 24-hour H:MM or HH:MM time and yields HH:MM. */
export const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Use a time such as 07:30')
  .transform((time) => time.padStart(5, '0'));

export const WEEKDAYS = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

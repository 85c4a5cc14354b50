import { z } from 'zod';

import { colorSchema, createIntegerSchema, idSchema } from '../common/schema';
import { LIMITS, RANGES } from './limits';
import { timestampSchema } from './timestamp';

const positionSchema = z.number().min(RANGES.buttonPosition.min).max(RANGES.buttonPosition.max);

/** Counts code points, so that an emoji outside the Basic Multilingual Plane is one character. */
export const buttonLabelSchema = z
  .string()
  .refine(
    (label) => [...label].length <= LIMITS.buttonLabelLength,
    `Use at most ${LIMITS.buttonLabelLength} characters`,
  );

export const floatingButtonSchema = z.object({
  id: idSchema,
  layoutId: idSchema,
  label: buttonLabelSchema,
  /** The button's center, as fractions of the screen's width and height. */
  xPct: positionSchema,
  yPct: positionSchema,
  sizeDp: createIntegerSchema(RANGES.buttonSizeDp),
  opacity: z.number().min(RANGES.buttonOpacity.min).max(RANGES.buttonOpacity.max),
  color: colorSchema,
  shape: z.enum(['CIRCLE', 'SQUARE']),
});

export const floatingLayoutSchema = z.object({
  id: idSchema,
  name: z.string(),
  buttons: z.array(floatingButtonSchema).max(LIMITS.buttonsPerLayout),
  createdAt: timestampSchema,
});

export type FloatingButton = z.infer<typeof floatingButtonSchema>;
export type FloatingLayout = z.infer<typeof floatingLayoutSchema>;

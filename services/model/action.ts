import { z } from 'zod';

import { ACTION_TYPES, getActionDefinition } from '../actions/registry';
import { createIntegerSchema, idSchema, makeOptional } from '../common/schema';
import { RANGES } from './limits';

export const actionSchema = z
  .object({
    id: idSchema,
    type: z.enum(ACTION_TYPES),
    params: z.record(z.string(), z.unknown()).nullish(),
    delayAfterMs: createIntegerSchema(RANGES.delayAfterMs),
    repeat: z.boolean(),
    repeatIntervalMs: createIntegerSchema(RANGES.repeatIntervalMs),
    repeatLimit: makeOptional(createIntegerSchema(RANGES.repeatLimit)),
    stopRepeatOnRelease: z.boolean(),
    holdDown: z.boolean(),
  })
  .transform((action, context) => {
    const result = getActionDefinition(action.type).paramsSchema.safeParse(action.params ?? {});
    if (result.success) return { ...action, params: result.data };
    for (const issue of result.error.issues) {
      context.addIssue({ ...issue, path: ['params', ...issue.path] });
    }
    return z.NEVER;
  });

export type Action = z.infer<typeof actionSchema>;

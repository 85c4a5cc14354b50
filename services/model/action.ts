import { z } from 'zod';

import { ACTION_TYPES, getActionDefinition } from '../actions/registry';
import type { ActionContext } from '../actions/types';
import { createIntegerSchema, idSchema, makeOptional } from '../common/schema';
import { RANGES } from './limits';

export const actionSchema = z
  .object({
    id: idSchema,
    type: z.enum(ACTION_TYPES),
    params: z.unknown().optional(),
    delayAfterMs: createIntegerSchema(RANGES.delayAfterMs),
    repeat: z.boolean(),
    repeatIntervalMs: createIntegerSchema(RANGES.repeatIntervalMs),
    repeatLimit: makeOptional(createIntegerSchema(RANGES.repeatLimit)),
    stopRepeatOnRelease: z.boolean(),
    holdDown: z.boolean(),
  })
  .transform((action, context) => {
    const result = getActionDefinition(action.type).parseParams(action.params ?? {});
    if (result.success) return { ...action, params: result.data };
    for (const issue of result.error.issues) {
      context.addIssue({ ...issue, path: ['params', ...issue.path] });
    }
    return z.NEVER;
  });

export type Action = z.infer<typeof actionSchema>;

/** Returns the first validation error in `actions`, with the index and label of its action. */
export function findFirstActionError(
  actions: readonly Action[],
  context: ActionContext,
): { index: number; label: string; message: string } | undefined {
  for (const [index, { type, params }] of actions.entries()) {
    const definition = getActionDefinition(type);
    const [error] = definition.validate(params, context);
    if (error) return { index, label: definition.label, message: error.message };
  }
  return undefined;
}

import { z } from 'zod';

import { getActionDefinition } from '../actions/registry';
import { createIntegerSchema, idSchema, makeOptional } from '../common/schema';
import { constraintSchema } from '../constraints/schema';
import { actionSchema } from './action';
import { LIMITS, RANGES } from './limits';
import { timestampSchema } from './timestamp';
import { triggerSchema } from './trigger';

const loopSchema = z.object({
  limit: makeOptional(createIntegerSchema(RANGES.loopLimit)),
  stopOnRelease: z.boolean(),
});

export const keyMapSchema = z.object({
  id: idSchema,
  /** The key map's position in the list. Stored key maps are sorted by it. */
  uid: z.number().int(),
  name: makeOptional(z.string()),
  enabled: z.boolean(),
  trigger: triggerSchema,
  actions: z.array(actionSchema).min(1).max(LIMITS.actionsPerKeyMap),
  loop: makeOptional(loopSchema),
  constraintMode: z.enum(['AND', 'OR']),
  constraints: z.array(constraintSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Loop = z.infer<typeof loopSchema>;
export type KeyMap = z.infer<typeof keyMapSchema>;

/** Returns the user's name for a key map, or else the label of its first action. */
export function getKeyMapTitle({ name, actions }: Pick<KeyMap, 'name' | 'actions'>): string {
  const [firstAction] = actions;
  return (
    name?.trim() || (firstAction ? getActionDefinition(firstAction.type).label : 'New key map')
  );
}

export function quoteKeyMapTitle(keyMap: KeyMap): string {
  return `“${getKeyMapTitle(keyMap)}”`;
}

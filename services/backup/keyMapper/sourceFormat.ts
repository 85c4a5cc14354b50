import { z } from 'zod';

import { createId } from '../../common/createId';
import { createIntegerSchema, idSchema, makeOptional } from '../../common/schema';
import { RANGES } from '../../model/limits';

const rawListSchema = z.array(z.unknown()).nullish();

/** Key Mapper omits empty lists, and old files hold null entries. */
function getListItems(list: z.infer<typeof rawListSchema>): unknown[] {
  return list?.filter((item) => item !== null) ?? [];
}

const recordListSchema = rawListSchema.transform(getListItems);

/** Stops at the first invalid item. `z.array` would build an error for each, which is slow. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return rawListSchema.transform((list, context) => {
    const items: Item[] = [];
    for (const input of getListItems(list)) {
      const result = itemSchema.safeParse(input);
      if (!result.success) {
        context.addIssue({ code: 'custom', path: result.error.issues[0]?.path });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}

/** Old files have no uid on key maps, keys, actions and constraints. */
const uidSchema = z
  .string()
  .nullish()
  .transform((uid) => uid || createId());
const flagsSchema = z
  .int()
  .nullish()
  .transform((flags) => flags ?? 0);
const optionalTextSchema = makeOptional(z.string());
const optionalNumberSchema = makeOptional(z.number());
const inputCodeSchema = makeOptional(createIntegerSchema(RANGES.inputCode));

const extrasSchema = createListSchema(
  z.object({ id: z.string(), data: z.union([z.string(), z.number()]).transform(String) }),
).transform((extras) => new Map(extras.map(({ id, data }) => [id, data])));

const constraintModeSchema = z
  .literal([0, 1])
  .nullish()
  .transform((mode) => (mode === 0 ? ('OR' as const) : ('AND' as const)));
const swipeSchema = z
  .literal([0, 1, 2, 3])
  .transform((index) => (['DOWN', 'UP', 'LEFT', 'RIGHT'] as const)[index]);
const clickTypeSchema = z
  .literal([0, 1, 2])
  .transform((index) => (['SHORT', 'LONG', 'DOUBLE'] as const)[index]);

const keySchema = z.object({
  uid: uidSchema,
  clickType: clickTypeSchema,
  button_uid: makeOptional(idSchema),
  assistantType: makeOptional(z.enum(['any', 'voice', 'device'])),
  fingerprintGestureType: makeOptional(swipeSchema),
  deviceProduct: optionalNumberSchema,
  keyCode: inputCodeSchema,
  scanCode: inputCodeSchema,
  deviceId: optionalTextSchema,
  deviceName: optionalTextSchema,
  flags: flagsSchema,
});

const actionSchema = z.object({
  uid: uidSchema,
  type: z.string(),
  data: z
    .string()
    .nullish()
    .transform((data) => data ?? ''),
  extras: extrasSchema,
  flags: flagsSchema,
});

const constraintSchema = z.object({ uid: uidSchema, type: z.string(), extras: extrasSchema });

export const sourceKeyMapSchema = z.object({
  uid: uidSchema,
  isEnabled: z.boolean(),
  trigger: z.object({
    keys: createListSchema(keySchema),
    mode: z.literal([0, 1, 2]),
    flags: flagsSchema,
    extras: extrasSchema,
  }),
  actionList: createListSchema(actionSchema),
  constraintList: createListSchema(constraintSchema),
  constraintMode: constraintModeSchema,
  group_uid: optionalTextSchema,
});

export const sourceFingerprintMapSchema = z.object({
  id: swipeSchema,
  enabled: z.boolean(),
  action_list: createListSchema(actionSchema),
  constraints: createListSchema(constraintSchema),
  constraint_mode: constraintModeSchema,
  extras: extrasSchema,
  flags: flagsSchema,
});

export const sourceGroupSchema = z.object({
  uid: idSchema,
  name: optionalTextSchema,
  constraints: createListSchema(constraintSchema),
  constraint_mode: constraintModeSchema,
  parent_uid: optionalTextSchema,
});

export const sourceLayoutSchema = z.object({ uid: idSchema, name: optionalTextSchema });

export const sourceButtonSchema = z.object({
  uid: idSchema,
  layoutUid: idSchema,
  text: optionalTextSchema,
  buttonSize: optionalNumberSchema,
  x: z.number(),
  y: z.number(),
  displayWidth: z.number().positive(),
  displayHeight: z.number().positive(),
  background_opacity: optionalNumberSchema,
});

/** Records stay unparsed here, so that one damaged record does not refuse the whole file. */
export const sourceBackupSchema = z.object({
  keymap_db_version: makeOptional(z.int()),
  keymap_list: recordListSchema,
  fingerprint_map_list: recordListSchema,
  groups: recordListSchema,
  floating_layouts: recordListSchema,
  floating_buttons: recordListSchema,
  default_long_press_delay: optionalNumberSchema,
  default_double_press_delay: optionalNumberSchema,
  default_sequence_trigger_timeout: optionalNumberSchema,
  default_repeat_delay: optionalNumberSchema,
  default_repeat_rate: optionalNumberSchema,
});

export type Extras = z.infer<typeof extrasSchema>;
export type SourceKey = z.infer<typeof keySchema>;
export type SourceAction = z.infer<typeof actionSchema>;
export type SourceConstraint = z.infer<typeof constraintSchema>;
export type SourceKeyMap = z.infer<typeof sourceKeyMapSchema>;
export type SourceFingerprintMap = z.infer<typeof sourceFingerprintMapSchema>;
export type SourceGroup = z.infer<typeof sourceGroupSchema>;
export type SourceButton = z.infer<typeof sourceButtonSchema>;
export type SourceBackup = z.infer<typeof sourceBackupSchema>;

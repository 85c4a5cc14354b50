import { z } from 'zod';

import { idSchema, makeOptional, timeOfDaySchema, WEEKDAYS } from '../common/schema';
import { CONSTRAINT_TYPES, getConstraintDefinition } from './registry';
import { ORIENTATIONS, RINGER_MODES } from './types';

export const MAX_LAYER_NAME_LENGTH = 40;

export const layerNameSchema = z.string().trim().normalize().min(1).max(MAX_LAYER_NAME_LENGTH);

/** A constraint without an id, as the STOP_UNLESS action stores it. */
export const constraintRuleSchema = z
  .object({
    type: z.enum(CONSTRAINT_TYPES),
    packageName: makeOptional(z.string().trim().min(1)),
    orientation: makeOptional(z.enum(ORIENTATIONS)),
    layer: makeOptional(layerNameSchema),
    deviceId: makeOptional(idSchema),
    deviceName: makeOptional(z.string()),
    ringerMode: makeOptional(z.enum(RINGER_MODES)),
    startTime: makeOptional(timeOfDaySchema),
    endTime: makeOptional(timeOfDaySchema),
    weekdays: makeOptional(z.array(z.enum(WEEKDAYS)).min(1)),
  })
  .superRefine((rule, context) => {
    for (const field of getConstraintDefinition(rule.type).requiredFields) {
      if (rule[field] === undefined) {
        context.addIssue({ code: 'custom', path: [field], message: 'This value is required' });
      }
    }
  });

export const constraintSchema = constraintRuleSchema.safeExtend({ id: idSchema });

export type ConstraintRule = z.infer<typeof constraintRuleSchema>;
export type Constraint = z.infer<typeof constraintSchema>;

import { z } from 'zod';

import { createLazyValue } from '../../common/createLazyValue';
import { capitalizeFirstLetter, formatCount } from '../../common/format';
import { colorSchema, timeOfDaySchema } from '../../common/schema';
import { describeConstraint } from '../../constraints/describeConstraint';
import {
  constraintRuleSchema,
  layerNameSchema,
  MAX_LAYER_NAME_LENGTH,
} from '../../constraints/schema';
import type { NodeSelector } from '../nativeCall';
import { createObjectSchema, CYCLE_HINT, defineParam, preprocessParam } from './param';
import { findOption } from './spellings';
import { abbreviateText } from './textParams';

const MAX_ID_COUNT = 100;
const MAX_SELECTOR_INDEX = 999;

export const DEFAULT_SOUND_LABELS = new Map([
  ['NOTIFICATION', 'Notification sound'],
  ['RINGTONE', 'Ringtone'],
  ['ALARM', 'Alarm sound'],
]);

function createIdListSchema(message: string) {
  return z
    .array(z.string(message).min(1, message), message)
    .min(1, message)
    .max(MAX_ID_COUNT, `Choose at most ${MAX_ID_COUNT}`);
}

function getSelectorName({ text, description, viewId, className }: NodeSelector) {
  return text ?? description ?? viewId ?? className;
}

const getSelectorSchema = createLazyValue((): z.ZodType<NodeSelector> => {
  const message = "Enter the item's text, description, view ID or class";
  const indexMessage = `Enter a whole number from 0 to ${MAX_SELECTOR_INDEX}`;
  const textSchema = z.string('Enter text').optional();
  const shape = {
    text: textSchema,
    description: textSchema,
    viewId: textSchema,
    className: textSchema,
    packageName: textSchema,
    index: z
      .int(indexMessage)
      .min(0, indexMessage)
      .max(MAX_SELECTOR_INDEX, indexMessage)
      .optional(),
  };
  return createObjectSchema(shape, message).refine(getSelectorName, message);
});

export function defineApp(label = 'App') {
  return defineParam(
    { label },
    { kind: 'app' },
    () => z.string('Choose an app'),
    (packageName, names) => names.getAppName(packageName),
  );
}

export function defineAppShortcut() {
  const message = 'Choose a shortcut';
  const param = defineParam(
    { label: 'Shortcut' },
    { kind: 'appShortcut' },
    () =>
      createObjectSchema(
        {
          uri: z.string(message),
          label: z.string().optional(),
          packageName: z.string().optional(),
        },
        message,
      ),
    ({ label, packageName }, names) =>
      abbreviateText(label ?? (packageName ? names.getAppName(packageName) : '')),
  );
  return preprocessParam(param, (value) => (typeof value === 'string' ? { uri: value } : value));
}

export function defineSelector(label: string) {
  return defineParam({ label }, { kind: 'selector' }, getSelectorSchema, (selector) =>
    abbreviateText(getSelectorName(selector) ?? ''),
  );
}

export function defineTime(defaultValue: string) {
  return defineParam<string>(
    { label: 'Time', defaultValue },
    { kind: 'time' },
    () => timeOfDaySchema,
    String,
  );
}

export function defineColor(defaultValue: string) {
  return defineParam<string>(
    { label: 'Colour', defaultValue },
    { kind: 'color' },
    () => colorSchema,
    String,
  );
}

export function defineSound() {
  const message = 'Choose a sound';
  const options = [...DEFAULT_SOUND_LABELS].map(([value, label]) => ({ value, label }));
  const param = defineParam<string>(
    { label: 'Sound', defaultValue: 'NOTIFICATION' },
    { kind: 'sound' },
    () =>
      z
        .string(message)
        .refine(
          (sound) => DEFAULT_SOUND_LABELS.has(sound) || sound.startsWith('content://'),
          message,
        ),
    (sound) => DEFAULT_SOUND_LABELS.get(sound) ?? 'Chosen sound',
  );
  return preprocessParam(param, (input) => findOption(options, input)?.value ?? input);
}

export function defineKeyboards() {
  return defineParam(
    { label: 'Keyboards', hint: CYCLE_HINT },
    { kind: 'keyboards' },
    () => createIdListSchema('Choose a keyboard'),
    (imeIds) => formatCount(imeIds.length, 'keyboard'),
  );
}

export function defineLayout() {
  return defineParam(
    { label: 'Layout', keepsWhitespace: true },
    { kind: 'layout' },
    () => z.string('Choose a layout'),
    (layoutId, names) => names.getLayoutName(layoutId),
  );
}

export function defineKeyMap() {
  return defineParam(
    { label: 'Key map', keepsWhitespace: true },
    { kind: 'keyMap' },
    () => z.string('Choose a key map'),
    (keyMapId, names) => names.getKeyMapName(keyMapId),
  );
}

export function defineKeyMaps() {
  return defineParam(
    {
      label: 'Key maps',
      hint: "Its actions run even if it is switched off or its constraints don't hold, and this macro doesn't wait for them. With several, each press runs the next one.",
    },
    { kind: 'keyMaps' },
    () => createIdListSchema('Choose a key map'),
    (keyMapIds, names) => keyMapIds.map((keyMapId) => names.getKeyMapName(keyMapId)).join(', '),
  );
}

export function defineLayer() {
  return defineParam<string>(
    { label: 'Layer' },
    { kind: 'layer' },
    () =>
      z
        .string('Name the layer')
        .max(MAX_LAYER_NAME_LENGTH, `Use at most ${MAX_LAYER_NAME_LENGTH} characters`)
        .pipe(layerNameSchema),
    String,
  );
}

export function defineConstraint() {
  return defineParam(
    { label: 'Condition' },
    { kind: 'constraint' },
    () =>
      z
        .looseObject({}, 'Choose a condition')
        .transform((rule): unknown => rule)
        .pipe(constraintRuleSchema),
    (rule, names) => capitalizeFirstLetter(describeConstraint(rule, names.getAppName)),
  );
}

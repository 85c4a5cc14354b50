import { z } from 'zod';

import { createLazyValue } from '../../common/createLazyValue';
import { formatList } from '../../common/format';
import type { AudioStream, Direction, SwitchMode } from '../nativeCall';
import { defineParam, type ParamOptions } from './param';
import { findOption } from './spellings';

type ChoiceValue = string | number;

/** Maps each stored value to the text that the user sees. */
type ChoiceLabels<Value extends ChoiceValue> = Readonly<Record<Value, string>>;

export const DIRECTION_LABELS: ChoiceLabels<Direction> = {
  UP: 'Up',
  DOWN: 'Down',
  LEFT: 'Left',
  RIGHT: 'Right',
};

export const STREAM_LABELS: ChoiceLabels<AudioStream> = {
  ACTIVE: 'Volume in use',
  MEDIA: 'Media',
  RING: 'Ring',
  NOTIFICATION: 'Notification',
  ALARM: 'Alarm',
  CALL: 'Call',
  SYSTEM: 'System',
  ACCESSIBILITY: 'Accessibility',
};

/** Object keys are always strings, so numeric values are converted back. */
export function listOptions<Value extends ChoiceValue>(labels: ChoiceLabels<Value>) {
  return Object.entries<string>(labels).map(([key, label]) => ({
    value: (/^\d+$/.test(key) ? Number(key) : key) as Value,
    label,
  }));
}

/** Accepts a value or its label in any letter case, and yields the stored value. */
export function createChoiceSchema<Value extends ChoiceValue>(
  labels: ChoiceLabels<Value>,
): z.ZodType<Value> {
  const options = listOptions(labels);
  const values = options.map(({ value }) => value);
  return z.preprocess(
    (input) => findOption(options, input)?.value ?? input,
    z.literal(values, `Choose ${formatList(values.map(String), 'or')}`),
  );
}

export function defineChoice<Value extends ChoiceValue>({
  choices,
  ...options
}: ParamOptions<NoInfer<Value>> & { choices: ChoiceLabels<Value> }) {
  return defineParam<Value>(
    options,
    { kind: 'choice', options: listOptions(choices) },
    () => createChoiceSchema(choices),
    (value) => choices[value],
  );
}

/** The stored list keeps the order of choosing and holds each value once. */
export function defineMultiChoice<Value extends ChoiceValue>({
  choices,
  minCount = 1,
  ...options
}: ParamOptions<NoInfer<Value>[]> & { choices: ChoiceLabels<Value>; minCount?: 0 | 1 }) {
  return defineParam<Value[]>(
    options,
    { kind: 'multiChoice', options: listOptions(choices) },
    () =>
      z
        .array(createChoiceSchema(choices), 'Enter a list of choices')
        .min(minCount, 'Choose at least one')
        .transform((values) => [...new Set(values)]),
    (values) => values.map((value) => choices[value]).join(', '),
  );
}

const getSwitchSchema = createLazyValue(() => z.boolean('Use true or false'));

export function defineSwitch(options: ParamOptions<boolean>) {
  return defineParam(
    { defaultValue: false, ...options },
    { kind: 'switch' },
    getSwitchSchema,
    (isOn) => (isOn ? options.label : ''),
  );
}

type SwitchModeOptions = Partial<ParamOptions<SwitchMode>> & {
  onLabel?: string;
  offLabel?: string;
};

export function defineSwitchMode({
  onLabel = 'On',
  offLabel = 'Off',
  ...options
}: SwitchModeOptions = {}) {
  return defineChoice<SwitchMode>({
    label: 'Mode',
    choices: { TOGGLE: 'Toggle', ON: onLabel, OFF: offLabel },
    defaultValue: 'TOGGLE',
    ...options,
  });
}

export function defineClickType() {
  return defineChoice({
    label: 'Press',
    choices: { CLICK: 'Short press', LONG: 'Long press' },
    defaultValue: 'CLICK',
  });
}

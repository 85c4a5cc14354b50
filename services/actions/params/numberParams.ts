import { z } from 'zod';

import { formatDuration, formatNumber } from '../../common/format';
import { CYCLE_HINT, defineParam, type ParamOptions } from './param';

/** A negative `min` declares a signed change, for which 0 is invalid. `step` below 1 allows decimals. */
type NumberRules = { min: number; max: number; step?: number; unit?: string };

function createNumberSchema({ min, max, step = 1 }: NumberRules) {
  const isInteger = step >= 1;
  const range = `from ${formatNumber(min)} to ${formatNumber(max)}`;
  const message = `Enter a ${isInteger ? 'whole number' : 'number'} ${range}`;
  const schema = z
    .number(message)
    .refine((value) => value >= min && value <= max && (!isInteger || value % 1 === 0), message);
  if (min >= 0) return schema;
  return schema.refine((value) => value !== 0, 'Enter a number above or below 0');
}

function formatQuantity(value: number, { min, unit = '' }: NumberRules): string {
  if (unit === 'ms') return formatDuration(value);
  const sign = min < 0 && value > 0 ? '+' : '';
  if (unit === 's' && value !== 0 && value % 60 === 0) return `${sign}${value / 60} min`;
  const separator = /^[a-z]/.test(unit) ? ' ' : '';
  return `${sign}${value}${separator}${unit}`;
}

export function defineNumber({
  min,
  max,
  step = 1,
  unit,
  ...options
}: ParamOptions<number> & NumberRules) {
  const rules = { min, max, step, unit };
  return defineParam(
    options,
    { kind: 'number', ...rules },
    () => createNumberSchema(rules),
    (value) => formatQuantity(value, rules),
  );
}

export function defineNumberList({
  itemNames,
  min,
  max,
  step = 1,
  unit,
  maxCount = 10,
  ...options
}: ParamOptions<number[]> & NumberRules & { itemNames: string[]; maxCount?: number }) {
  const rules = { min, max, step, unit };
  return defineParam(
    { hint: CYCLE_HINT, ...options },
    { kind: 'numberList', itemNames, maxCount, ...rules },
    () =>
      z
        .array(createNumberSchema(rules), 'Enter a list of numbers')
        .min(1, 'Add at least one value')
        .max(maxCount, `Use at most ${maxCount} values`),
    (values) => values.map((value) => formatQuantity(value, rules)).join(', '),
  );
}

/** Android rejects a gesture of zero duration and one longer than 60 s. */
export function defineGestureDuration(defaultValue: number) {
  return defineNumber({
    label: 'Duration',
    min: 1,
    max: 60_000,
    step: 50,
    unit: 'ms',
    defaultValue,
  });
}

export function defineMinutes(options: ParamOptions<number> & { max?: number }) {
  return defineNumber({ min: 1, max: 1440, unit: 'min', ...options });
}

export function convertMinutesToMs(minutes: number | undefined): number | undefined {
  return minutes === undefined ? undefined : minutes * 60_000;
}

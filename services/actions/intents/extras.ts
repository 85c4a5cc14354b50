import { z } from 'zod';

import { formatCount } from '../../common/format';
import type { IntentExtra, ScalarExtraType } from '../nativeIntent';
import { createChoiceSchema, listOptions } from '../params/choiceParams';
import { createObjectSchema, defineParam } from '../params/param';

const MAX_EXTRA_COUNT = 50;
const MAX_FLOAT = 3.4028235e38;

const EXTRA_TYPE_LABELS: Record<ScalarExtraType | `${ScalarExtraType}_ARRAY`, string> = {
  STRING: 'String',
  BOOLEAN: 'Boolean',
  INT: 'Int',
  LONG: 'Long',
  FLOAT: 'Float',
  DOUBLE: 'Double',
  SHORT: 'Short',
  BYTE: 'Byte',
  CHAR: 'Char',
  STRING_ARRAY: 'String array',
  BOOLEAN_ARRAY: 'Boolean array',
  INT_ARRAY: 'Int array',
  LONG_ARRAY: 'Long array',
  FLOAT_ARRAY: 'Float array',
  DOUBLE_ARRAY: 'Double array',
  SHORT_ARRAY: 'Short array',
  BYTE_ARRAY: 'Byte array',
  CHAR_ARRAY: 'Char array',
};

/** An extra as the user types it. The `value` of an array type is comma-separated. */
type StoredExtra = { key: string; type: keyof typeof EXTRA_TYPE_LABELS; value: string };

type ValueFormat = {
  expectation: string;
  /** Returns the canonical form that Kotlin parses, or `undefined` if `text` is invalid. */
  parseValue(text: string): string | undefined;
};

function createIntegerFormat(min: string, max: string): ValueFormat {
  return {
    expectation: `a whole number from ${min} to ${max}`,
    parseValue(text) {
      if (!/^[+-]?\d{1,30}$/.test(text.trim())) return undefined;
      const value = BigInt(text);
      return value >= BigInt(min) && value <= BigInt(max) ? value.toString() : undefined;
    },
  };
}

function createDecimalFormat(maxMagnitude: number): ValueFormat {
  return {
    expectation: `a number such as 1.5, up to ${maxMagnitude.toPrecision(2)}`,
    parseValue(text) {
      const isDecimal = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text.trim());
      return isDecimal && Math.abs(Number(text)) <= maxMagnitude ? String(Number(text)) : undefined;
    },
  };
}

const VALUE_FORMATS: Record<ScalarExtraType, ValueFormat> = {
  STRING: { expectation: 'text', parseValue: (text) => text },
  CHAR: {
    expectation: 'one character',
    parseValue: (text) => (text.length === 1 ? text : undefined),
  },
  BOOLEAN: {
    expectation: 'true or false',
    parseValue: (text) => /^(true|false)$/.exec(text.trim().toLowerCase())?.[0],
  },
  BYTE: createIntegerFormat('-128', '127'),
  SHORT: createIntegerFormat('-32768', '32767'),
  INT: createIntegerFormat('-2147483648', '2147483647'),
  LONG: createIntegerFormat('-9223372036854775808', '9223372036854775807'),
  FLOAT: createDecimalFormat(MAX_FLOAT),
  DOUBLE: createDecimalFormat(Number.MAX_VALUE),
};

function isArrayExtra({ type }: StoredExtra): boolean {
  return type.endsWith('_ARRAY');
}

function getValueFormat({ type }: StoredExtra): ValueFormat {
  return VALUE_FORMATS[type.replace('_ARRAY', '') as ScalarExtraType];
}

export function splitCommaList(text: string): string[] {
  return text.trim() === '' ? [] : text.split(',').map((item) => item.trim());
}

function parseValues(extra: StoredExtra): (string | undefined)[] {
  const texts = isArrayExtra(extra) ? splitCommaList(extra.value) : [extra.value];
  return texts.map(getValueFormat(extra).parseValue);
}

function checkExtras(extras: StoredExtra[], context: z.RefinementCtx): StoredExtra[] {
  extras.forEach((extra, index) => {
    if (extras.findIndex(({ key }) => key === extra.key) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'key'],
        message: 'Another extra has this key',
      });
    }
    if (parseValues(extra).includes(undefined)) {
      const suffix = isArrayExtra(extra) ? ' for each item, with commas between them' : '';
      const message = `Enter ${getValueFormat(extra).expectation}${suffix}`;
      context.addIssue({ code: 'custom', path: [index, 'value'], message });
    }
  });
  return extras;
}

/** JSON parsing has already rounded an integer beyond 2^53, so that one must be written as text. */
function convertLiteralToText(value: unknown): unknown {
  const isExactNumber = typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  return isExactNumber || typeof value === 'boolean' ? String(value) : value;
}

function createExtrasSchema(): z.ZodType<StoredExtra[]> {
  const extraSchema = createObjectSchema(
    {
      key: z.string('Enter a key'),
      type: createChoiceSchema(EXTRA_TYPE_LABELS),
      value: z.preprocess(convertLiteralToText, z.string('Enter the value as text')),
    },
    'An extra needs a key, a type and a value',
    { value: { defaultValue: '', keepsWhitespace: true } },
  );
  return z
    .array(extraSchema, 'Enter a list of extras')
    .max(MAX_EXTRA_COUNT, `Use at most ${MAX_EXTRA_COUNT} extras`)
    .transform(checkExtras);
}

export function defineExtras() {
  return defineParam(
    { label: 'Extras', defaultValue: [] },
    { kind: 'intentExtras', typeOptions: listOptions(EXTRA_TYPE_LABELS) },
    createExtrasSchema,
    (extras) => (extras.length > 0 ? formatCount(extras.length, 'extra') : ''),
  );
}

export function compileExtra(extra: StoredExtra): IntentExtra {
  const values = parseValues(extra).filter((value) => value !== undefined);
  return { key: extra.key, type: extra.type, values };
}

import { z } from 'zod';

import { createLazyValue } from '../../common/createLazyValue';
import { formatNumber } from '../../common/format';
import type { FieldControl } from '../fieldTypes';
import { isPhoneNumber } from '../intents/addresses';
import { defineParam, type ParamOptions } from './param';

const MAX_TEXT_LENGTH = 10_000;
const MAX_SUMMARY_LENGTH = 80;

export type TextOptions = ParamOptions<string> &
  Partial<Omit<Extract<FieldControl, { kind: 'text' }>, 'kind'>> & {
    rule?: { isValid(text: string): boolean; message: string };
  };

/** Reduces `text` to one line of bounded length. */
export function abbreviateText(text: string): string {
  const characters = [...text.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim()];
  if (characters.length <= MAX_SUMMARY_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_SUMMARY_LENGTH - 1).join('')}…`;
}

const getTextSchema = createLazyValue(() =>
  z
    .string({ error: ({ input }) => (input === undefined ? 'Fill this in' : 'Enter text') })
    .max(MAX_TEXT_LENGTH, `Use at most ${formatNumber(MAX_TEXT_LENGTH)} characters`),
);

export function defineText({ format = 'LINE', suggestions, rule, ...options }: TextOptions) {
  function createSchema() {
    const schema = getTextSchema();
    return rule ? schema.pipe(z.string().refine(rule.isValid, rule.message)) : schema;
  }
  const control = { kind: 'text', format, suggestions } as const;
  return defineParam<string>(options, control, createSchema, abbreviateText);
}

export function defineVerbatimText(label: string) {
  return defineText({ label, format: 'MULTILINE', keepsWhitespace: true });
}

export function definePhoneNumber() {
  return defineText({
    label: 'Phone number',
    format: 'PHONE',
    rule: { isValid: isPhoneNumber, message: 'Enter a number such as +1 202 555 0123' },
  });
}

import { formatNumber } from './format';
import { colorSchema, timeOfDaySchema, type Range } from './schema';

/** `error` is shown to the user beside the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; error: string };

export type NumberFormat = { range?: Range; unit?: string; allowsDecimals?: boolean };

const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER = /^[+-]?[1-9]\d{0,2}([ ,.'’_])\d{3}(\1\d{3})*$/;
/** One separator before three digits is a thousands separator or a decimal mark, by locale. */
const AMBIGUOUS_DECIMAL = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Maps full-width and Arabic-Indic digits, no-break spaces and the minus sign to ASCII. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u2212', '-')
    .trim()
    .toLowerCase();
}

function removeUnit(text: string, unit: string | undefined): string {
  return unit && text.endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length).trim() : text;
}

function parseDigits(text: string, allowsDecimals: boolean): ParseResult<number> {
  const groupedValue = Number(text.replace(/[^\d+-]/g, ''));
  const decimalValue = Number(text.replace(',', '.'));
  // The app itself prints "1,000", so a comma in an integer field is a thousands separator.
  if (AMBIGUOUS_DECIMAL.test(text) && (allowsDecimals || text.includes('.'))) {
    return { ok: false, error: `Do you mean ${groupedValue} or ${decimalValue}? Type it that way` };
  }
  if (GROUPED_INTEGER.test(text)) return { ok: true, value: groupedValue };
  if (PLAIN_NUMBER.test(text)) return { ok: true, value: decimalValue };
  return { ok: false, error: 'Enter a number' };
}

/** Parses a number as people type it: "1 000", "1,000", "0500", "500 ms" or "1,5". */
export function parseNumber(text: string, format: NumberFormat = {}): ParseResult<number> {
  const { range, unit, allowsDecimals = false } = format;
  const result = parseDigits(removeUnit(normalizeText(text), unit), allowsDecimals);
  if (!result.ok) return result;
  const { value } = result;
  if (range && (value < range.min || value > range.max)) {
    const error = `Enter a number from ${formatNumber(range.min)} to ${formatNumber(range.max)}`;
    return { ok: false, error };
  }
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return { ok: false, error: 'That number is too large' };
  }
  if (!allowsDecimals && !Number.isInteger(value)) {
    return { ok: false, error: 'Enter a whole number' };
  }
  return result;
}

const TIME_OF_DAY = /^(\d{1,2}?)(?:[:.,h ]?(\d{2}))? ?(?:([ap])\.?m?\.?)?$/;

/** Parses "7:30", "0730", "7.30", "7" or "7:30 pm" into 24-hour HH:MM. */
export function parseTimeOfDay(text: string): ParseResult<string> {
  const failure = { ok: false, error: 'Use a time such as 07:30' } as const;
  const [, hourDigits, minutes = '00', meridiem] = TIME_OF_DAY.exec(normalizeText(text)) ?? [];
  const typedHour = Number(hourDigits);
  if (meridiem && (typedHour < 1 || typedHour > 12)) return failure;
  const hour = meridiem ? (typedHour % 12) + (meridiem === 'p' ? 12 : 0) : typedHour;
  const result = timeOfDaySchema.safeParse(`${hour}:${minutes}`);
  return result.success ? { ok: true, value: result.data } : failure;
}

/** Parses #RGB or #RRGGBB, with or without the "#", into upper-case #RRGGBB. */
export function parseColor(text: string): ParseResult<string> {
  const result = colorSchema.safeParse(text);
  return result.success
    ? { ok: true, value: result.data.toUpperCase() }
    : { ok: false, error: result.error.issues.map((issue) => issue.message).join('. ') };
}

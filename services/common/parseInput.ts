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
const NUMBER_AND_UNIT = /^(.*\d[.,]?) *(\D*)$/;
/** Rounding to fewer digits than a double has removes the error of a product such as 1.1 * 1000. */
const CONVERSION_PRECISION = 15;

const DURATION_UNITS_MS = new Map(Object.entries({ ms: 1, s: 1000, min: 60_000, h: 3_600_000 }));

const UNIT_ALIASES = new Map(
  Object.entries({
    sec: 's',
    second: 's',
    seconds: 's',
    minute: 'min',
    minutes: 'min',
    hour: 'h',
    hours: 'h',
    pixels: 'px',
    time: 'times',
    round: 'rounds',
    x: '×',
  }),
);

/** Maps full-width and Arabic-Indic digits, no-break spaces and the minus sign to ASCII. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u2212', '-')
    .trim()
    .toLowerCase();
}

/** Returns how many `fieldUnit` one `typedUnit` is, or `undefined` if they measure different things. */
function getUnitFactor(typedUnit: string, fieldUnit = ''): number | undefined {
  const unit = UNIT_ALIASES.get(typedUnit) ?? typedUnit;
  if (unit === '' || unit === fieldUnit) return 1;
  const typedUnitMs = DURATION_UNITS_MS.get(unit);
  const fieldUnitMs = DURATION_UNITS_MS.get(fieldUnit);
  return typedUnitMs && fieldUnitMs && typedUnitMs / fieldUnitMs;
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

function parseConvertedDigits(text: string, factor: number): ParseResult<number> {
  // The app itself prints 1234 ms as "1.234 s", so in a larger unit a point is a decimal mark.
  const result: ParseResult<number> =
    factor > 1 && AMBIGUOUS_DECIMAL.test(text) && text.includes('.')
      ? { ok: true, value: Number(text) }
      : parseDigits(text, factor > 1);
  if (!result.ok) return result;
  return { ok: true, value: Number((result.value * factor).toPrecision(CONVERSION_PRECISION)) };
}

/**
 * Parses a number as people type it: "1 000", "1,000", "0500", "500 ms" or "1,5". A duration in
 * another unit, such as "1.2 s", is converted to `format.unit`.
 */
export function parseNumber(text: string, format: NumberFormat = {}): ParseResult<number> {
  const { range, unit, allowsDecimals = false } = format;
  const [, digits = '', typedUnit = ''] = NUMBER_AND_UNIT.exec(normalizeText(text)) ?? [];
  const factor = getUnitFactor(typedUnit, unit);
  if (factor === undefined) return { ok: false, error: 'Enter a number' };
  const isConverted = factor !== 1;
  const result = isConverted
    ? parseConvertedDigits(digits, factor)
    : parseDigits(digits, allowsDecimals);
  if (!result.ok) return result;
  const { value } = result;
  if (range && (value < range.min || value > range.max)) {
    const error = `Enter a number from ${formatNumber(range.min)} to ${formatNumber(range.max)}`;
    return { ok: false, error: isConverted ? `${error} ${unit}` : error };
  }
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return { ok: false, error: 'That number is too large' };
  }
  if (!allowsDecimals && !Number.isInteger(value)) {
    return { ok: false, error: `Enter a whole number${isConverted ? ` of ${unit}` : ''}` };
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

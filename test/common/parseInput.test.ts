import { formatDuration } from '../../services/common/format';
import { parseColor, parseNumber, parseTimeOfDay } from '../../services/common/parseInput';

describe('parseNumber', () => {
  test.each([
    ['0500', 500],
    [' 42 ', 42],
    ['1 000', 1000],
    ['1\u00A0000', 1000],
    ['1\u202F000', 1000],
    ['1,000', 1000],
    ["1'000", 1000],
    ['1.000.000', 1_000_000],
    ['500.0', 500],
    ['+5', 5],
    ['\u22125', -5],
    ['５００', 500],
    ['٥٠٠', 500],
    ['۵۰۰', 500],
  ])('reads %j in an integer field as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['2.', 2],
    ['0,125', 0.125],
  ])('reads %j in a decimal field as %d', (text, value) => {
    expect(parseNumber(text, { allowsDecimals: true })).toEqual({ ok: true, value });
  });

  test("accepts the field's own unit after the number", () => {
    expect(parseNumber('500 MS', { unit: 'ms' })).toEqual({ ok: true, value: 500 });
  });

  test.each([
    ['1.2 s', 'ms', 1200],
    ['1,1s', 'ms', 1100],
    ['1.234 s', 'ms', 1234],
    ['10 min', 's', 600],
    ['9000 ms', 's', 9],
    ['12 hours', 'min', 720],
    ['540 px', 'px', 540],
    ['1 round', 'rounds', 1],
    ['2x', '×', 2],
  ])('reads %j in a field of %s as %d', (text, unit, value) => {
    expect(parseNumber(text, { unit })).toEqual({ ok: true, value });
  });

  test('reads back every delay as the app prints it', () => {
    const delaysMs = Array.from({ length: 60_001 }, (_, delayMs) => delayMs);
    const isMisread = (delayMs) =>
      parseNumber(formatDuration(delayMs), { unit: 'ms' }).value !== delayMs;
    expect(delaysMs.filter(isMisread)).toEqual([]);
  });

  test("a range error for a converted value names the field's unit", () => {
    expect(parseNumber('6 s', { unit: 'ms', range: { min: 100, max: 5000 } }).error).toBe(
      'Enter a number from 100 to 5,000 ms',
    );
  });

  test.each(['', '-', 'abc', '1e3', '0x10', '1 00', '1,2,3', '2 px', 's'])('refuses %j', (text) => {
    expect(parseNumber(text, { unit: 'ms' })).toEqual({ ok: false, error: 'Enter a number' });
  });

  test.each([
    ['1.000', false, 'Do you mean 1000 or 1? Type it that way'],
    ['1,500', true, 'Do you mean 1500 or 1.5? Type it that way'],
  ])('names both readings of the ambiguous %j', (text, allowsDecimals, error) => {
    expect(parseNumber(text, { allowsDecimals })).toEqual({ ok: false, error });
  });

  test('refuses a fraction in an integer field', () => {
    expect(parseNumber('1,5')).toEqual({ ok: false, error: 'Enter a whole number' });
  });

  test.each(['100', '5000'])('accepts the range limit %s', (text) => {
    expect(parseNumber(text, { range: { min: 100, max: 5000 } }).ok).toBe(true);
  });

  test.each(['99', '5001'])('names the range for %s', (text) => {
    expect(parseNumber(text, { range: { min: 100, max: 5000 } })).toEqual({
      ok: false,
      error: 'Enter a number from 100 to 5,000',
    });
  });

  test('refuses a number that would lose precision', () => {
    expect(parseNumber('9'.repeat(20))).toEqual({ ok: false, error: 'That number is too large' });
  });
});

describe('parseTimeOfDay', () => {
  test.each([
    ['7:30', '07:30'],
    ['730', '07:30'],
    ['0730', '07:30'],
    ['7.30', '07:30'],
    ['22h15', '22:15'],
    ['22', '22:00'],
    ['7:30 PM', '19:30'],
    ['12 am', '00:00'],
    ['12:05 p.m.', '12:05'],
  ])('reads %j as %s', (text, value) => {
    expect(parseTimeOfDay(text)).toEqual({ ok: true, value });
  });

  test.each(['', '25:00', '7:60', '7:3', '13 pm', 'noon'])('refuses %j', (text) => {
    expect(parseTimeOfDay(text)).toEqual({ ok: false, error: 'Use a time such as 07:30' });
  });
});

describe('parseColor', () => {
  test.each(['#ffaa00', 'FFAA00', ' #fa0 '])('reads %j as #FFAA00', (text) => {
    expect(parseColor(text)).toEqual({ ok: true, value: '#FFAA00' });
  });

  test('refuses a colour name', () => {
    expect(parseColor('red')).toEqual({ ok: false, error: 'Use a hex colour such as #B93D0B' });
  });
});

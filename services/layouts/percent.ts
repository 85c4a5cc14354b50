import type { Range } from '../common/schema';

export function convertToPercent(fraction: number): number {
  return Math.round(fraction * 1000) / 10;
}

export function convertRangeToPercent({ min, max }: Range): Range {
  return { min: convertToPercent(min), max: convertToPercent(max) };
}

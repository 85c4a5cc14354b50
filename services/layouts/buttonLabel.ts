import type { FloatingButton } from '../model/layout';

/** Black and white text have the same WCAG contrast, 4.58, on a colour of this luminance. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

export const LINE_HEIGHT_EM = 1.15;

/** Upper estimates of glyph advances. The first matching pattern applies. */
const GLYPH_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\p{M}\u200D]/u, 0],
  [/[ ijlI.,:;!'|]/, 0.32],
  [/[mwMW@%жмшщюЖМШЩЮ]/, 1],
  [/\p{Lu}/u, 0.76],
  [/[\u0021-\u06FF]/, 0.62],
];
/** Emoji, CJK and whatever else the table omits. */
const WIDE_GLYPH_WIDTH_EM = 1.28;

/** A wider word may break across lines. A narrower one shrinks to stay whole. */
const MAX_UNBROKEN_WORD_EM = 7;

/** Fractions of the button's size. */
const TEXT_WIDTH_FRACTION = 0.78;
const TEXT_HEIGHT_FRACTION = 0.62;
const MAX_FONT_FRACTION = 0.4;
const FONT_STEP_FACTOR = 0.96;

function getLinearChannel(color: string, offset: number): number {
  const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns black or white, whichever has the higher contrast on the #RRGGBB `color`. */
export function getLabelColor(color: string): string {
  const luminance =
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5);
  return luminance > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF';
}

function getGlyphWidthEm(character: string): number {
  return GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE_GLYPH_WIDTH_EM;
}

/** Wraps greedily. Returns Infinity if a word that must stay whole does not fit a line. */
function countLines(wordWidthsEm: readonly number[], lineWidthEm: number): number {
  let lineCount = 0;
  let remainingEm = 0;
  for (const widthEm of wordWidthsEm) {
    if (widthEm > lineWidthEm) {
      if (widthEm <= MAX_UNBROKEN_WORD_EM) return Infinity;
      // A line of a broken word can end up to one glyph short.
      lineCount += Math.ceil(widthEm / (lineWidthEm - WIDE_GLYPH_WIDTH_EM));
    } else if (widthEm > remainingEm) {
      lineCount += 1;
      remainingEm = lineWidthEm;
    }
    remainingEm -= widthEm + getGlyphWidthEm(' ');
  }
  return lineCount;
}

/** Returns the largest font size at which the label, wrapped at spaces, fits the button. */
export function getLabelSizeDp({
  label,
  sizeDp,
}: Pick<FloatingButton, 'label' | 'sizeDp'>): number {
  const wordWidthsEm = label
    .split(/\s/)
    .map((word) =>
      [...word].reduce((widthEm, character) => widthEm + getGlyphWidthEm(character), 0),
    );
  const getTextHeight = (fontFraction: number) =>
    countLines(wordWidthsEm, TEXT_WIDTH_FRACTION / fontFraction) * LINE_HEIGHT_EM * fontFraction;

  let fontFraction = MAX_FONT_FRACTION;
  while (getTextHeight(fontFraction) > TEXT_HEIGHT_FRACTION) fontFraction *= FONT_STEP_FACTOR;
  return fontFraction * sizeDp;
}

import type { FloatingButton } from '../model/layout';

/** Black and white text have the same WCAG contrast, 4.58, on a colour of this luminance. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

/** Average glyph advance and line height, in multiples of the font size. */
const GLYPH_WIDTH_EM = 0.62;
export const LINE_HEIGHT_EM = 1.15;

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

/** Returns the largest font size at which the label fits the button in at most four lines. */
export function getLabelSizeDp({
  label,
  sizeDp,
}: Pick<FloatingButton, 'label' | 'sizeDp'>): number {
  const availableDp = sizeDp * 0.74;
  const characterCount = Math.max([...label].length, 1);
  const sizesByLineCount = [1, 2, 3, 4].map((lineCount) =>
    Math.min(
      availableDp / (Math.ceil(characterCount / lineCount) * GLYPH_WIDTH_EM),
      availableDp / (lineCount * LINE_HEIGHT_EM),
    ),
  );
  return Math.min(Math.max(...sizesByLineCount), sizeDp * 0.4);
}

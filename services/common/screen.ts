/** Whole-display size in pixels. */
export type ScreenSize = { width: number; height: number };

export function isLandscape({ width, height }: ScreenSize): boolean {
  return width > height;
}

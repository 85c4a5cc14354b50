/** Whole-display size in pixels. */
export type ScreenSize = { width: number; height: number };

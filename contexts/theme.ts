const lightColors = {
  background: '#F5F2EC',
  surface: '#FFFFFF',
  sunken: '#EBE6DC',
  line: '#D9D2C5',
  ink: '#1D1B18',
  muted: '#655F55',
  accent: '#B93D0B',
  onAccent: '#FFFFFF',
  accentSoft: '#FDEBE0',
  /** The accent for text on an `ink` background. */
  accentInverse: '#FF9459',
  good: '#1B6B45',
  goodSoft: '#E0F2E7',
  warning: '#7A5200',
  warningSoft: '#FCF0CF',
  danger: '#B3261E',
  dangerSoft: '#FCE8E6',
  ripple: 'rgba(29, 27, 24, 0.2)',
  scrim: 'rgba(21, 20, 18, 0.45)',
};

const darkColors: typeof lightColors = {
  background: '#151412',
  surface: '#211F1C',
  sunken: '#2D2A26',
  line: '#46413A',
  ink: '#F3EFE8',
  muted: '#ADA598',
  accent: '#FF9459',
  onAccent: '#2A1204',
  accentSoft: '#3A2416',
  accentInverse: '#B93D0B',
  good: '#7FD6A5',
  goodSoft: '#172E22',
  warning: '#F2C55C',
  warningSoft: '#352B10',
  danger: '#FFB4AB',
  dangerSoft: '#3F1B18',
  ripple: 'rgba(243, 239, 232, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  extraBold: 'Figtree_800ExtraBold',
  mono: 'JetBrainsMono_600SemiBold',
  icon: 'Lucide',
} as const;

const tokens = {
  fonts: FONTS,
  space: { none: 0, tiny: 4, small: 8, medium: 12, large: 16, huge: 24 },
  radius: { small: 10, control: 14, card: 18, sheet: 26, pill: 999 },
  size: { touchTarget: 48, maxContentWidth: 640 },
} as const;

export const lightTheme = { ...tokens, colors: lightColors };
export const darkTheme = { ...tokens, colors: darkColors };

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type SpaceName = keyof Theme['space'];

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
  export interface DefaultTheme extends Theme {}
}

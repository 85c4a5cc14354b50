import type { ColorName } from '../../contexts/theme';

export const TONES = {
  neutral: { foreground: 'muted', background: 'sunken' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  filled: { foreground: 'onAccent', background: 'accent' },
  good: { foreground: 'good', background: 'goodSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

import { darkTheme, FONTS, lightTheme } from '../../contexts/theme';

function declareVariables(prefix: string, values: Record<string, string>, suffix = ''): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}: ${value}${suffix};`)
    .join('');
}

const STYLE_SHEET = `
  :root {
    ${declareVariables('', lightTheme.colors)}
    ${declareVariables('font-', FONTS, ', system-ui, sans-serif')}
  }
  @media (prefers-color-scheme: dark) {
    :root { ${declareVariables('', darkTheme.colors)} }
  }
`;

/** Exposes the app's theme to the simulator's style sheets. */
export function ThemeVariables() {
  return (
    <style href="theme-variables" precedence="default">
      {STYLE_SHEET}
    </style>
  );
}

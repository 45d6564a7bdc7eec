const light = {
  page: '#f5f5f7',
  well: '#eceef2',
  card: '#ffffff',
  hairline: 'rgba(60,60,67,0.14)',
  scrim: 'rgba(0,0,0,0.45)',
  heading: '#111113',
  body: '#1d1d1f',
  muted: '#62626a',
  onAccent: '#ffffff',
  primary: '#3d62ad',
  up: '#c62a3a',
  down: '#1b63c6',
  positive: '#256d43',
  neutral: '#565e6a',
  negative: '#875409',
  risk: '#a8472f',
  technical: '#6848bd',
  fundamental: '#0d6b7e',
};

const dark: typeof light = {
  page: '#0b0c0f',
  well: '#23252b',
  card: '#18191d',
  hairline: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(0,0,0,0.65)',
  heading: '#ffffff',
  body: '#e4e4e7',
  muted: '#a0a0a8',
  onAccent: '#0b0c0f',
  primary: '#8aa9e6',
  up: '#ff8590',
  down: '#74b0ff',
  positive: '#74cf9a',
  neutral: '#aab2bf',
  negative: '#e5b261',
  risk: '#f09a83',
  technical: '#b7a1f5',
  fundamental: '#66c6d9',
};

// Speakers and judgments are colour names too, so a screen can pass either as a tone.
const withRoles = (palette: typeof light) => ({
  ...palette,
  moderator: palette.primary,
  caution: palette.negative,
  danger: palette.risk,
});

export type ColorName = keyof ReturnType<typeof withRoles>;
/** An accent: a colour that also has a tint. */
export type Tone = Exclude<
  ColorName,
  'page' | 'well' | 'card' | 'hairline' | 'scrim' | 'heading' | 'body' | 'muted' | 'onAccent'
>;

function mix(color: string, ground: string, share: number) {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  return `rgb(${[1, 3, 5].map((at) => Math.round(channel(color, at) * share + channel(ground, at) * (1 - share)))})`;
}

function createTheme(scheme: 'light' | 'dark', palette: typeof light) {
  const colors = withRoles(palette);
  return {
    scheme,
    colors,
    /** Opaque, so that overlapping avatars do not show through each other. */
    tint: (tone: Tone, share = 0.11) => mix(colors[tone], colors.card, share),
  };
}

export const themes = { light: createTheme('light', light), dark: createTheme('dark', dark) };
export type Theme = typeof themes.light;

export const typeScale = {
  hero: { fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const space = { gutter: 20, betweenCards: 12, inCard: 16 };
export const radius = { field: 16, card: 20, sheet: 24, pill: 999 };
export const size = { touch: 44, button: 50, secondaryButton: 46, readableWidth: 680, sideRailFrom: 900 };
export const motion = { quickMs: 100, shortMs: 200, mediumMs: 280, longMs: 450, pressScale: 0.985 };

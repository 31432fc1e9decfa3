export const colors = {
  background: '#061A2C',
  backgroundInset: '#071826',
  cardSurface: 'rgba(12,38,62,0.78)',
  cardBorder: 'rgba(159,216,255,0.32)',
  noticeSurface: 'rgba(255,255,255,0.05)',
  noticeBorder: 'rgba(120,200,255,0.2)',
  controlSurface: 'rgba(120,200,255,0.13)',
  controlBorder: 'rgba(120,200,255,0.55)',
  neutralSurface: 'rgba(255,255,255,0.09)',
  emergencySurface: 'rgba(44,26,38,0.82)',
  feedbackSurface: '#12314D',
} as const;

export const textColors = {
  heading: '#FFFFFF',
  body: 'rgba(232,245,255,0.86)',
  secondary: 'rgba(232,245,255,0.66)',
  link: '#AEE1FF',
  onAccent: '#061A2C',
} as const;

/** One accent per function. `emergency` is reserved for 911. */
export const accents = {
  lifeline: '#78C8FF',
  urgent: '#FFD18A',
  care: '#9EF3C7',
  emergency: '#FF9E9E',
  saved: '#FFC7D9',
  language: '#C6B9FF',
  about: '#9AC7FF',
} as const;

export type Accent = keyof typeof accents;

export const foregroundColors = {
  ...textColors,
  ...accents,
  positive: accents.care,
  warning: accents.urgent,
} as const;

export type ForegroundColor = keyof typeof foregroundColors;

const TINT_ALPHAS = { faint: '0D', decoration: '1A', surface: '21', overlay: '26', border: '8C' } as const;

/** Returns the accent as a translucent `#RRGGBBAA` color. */
export function getAccentTint(accent: Accent, tint: keyof typeof TINT_ALPHAS): string {
  return `${accents[accent]}${TINT_ALPHAS[tint]}`;
}

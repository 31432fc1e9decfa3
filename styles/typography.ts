export const fontFamilies = {
  '400': 'Inter_400Regular',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, weight: '700' },
  section: { fontSize: 22, lineHeight: 28, weight: '600' },
  cardTitle: { fontSize: 19, lineHeight: 25, weight: '600' },
  body: { fontSize: 16, lineHeight: 24, weight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: '600' },
  small: { fontSize: 14, lineHeight: 21, weight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 21, weight: '600' },
  caption: { fontSize: 13, lineHeight: 18, weight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

export const ARABIC_LINE_HEIGHT_RATIO = 1.2;

/** Limits on the system font scale. Other text scales without a limit. */
export const maxFontScales = { title: 1.4, section: 1.6, persistentBar: 1.3 } as const;

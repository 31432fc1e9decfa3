export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { checkbox: 6, control: 12, card: 16, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  largeControl: 56,
  maxContentWidth: 640,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  mark: 30,
  iconHero: 40,
  iconBadge: 44,
  indicator: 24,
  border: 1,
  indicatorBorder: 2,
  boldStroke: 3.5,
} as const;

/** The centered column, with gutters, that holds every screen's content. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

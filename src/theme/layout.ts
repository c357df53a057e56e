export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 4, segment: 6, control: 8, card: 12, sheet: 20, round: 999 } as const;

export const sizes = {
  control: 50,
  touchTarget: 44,
  header: 54,
  avatar: 36,
  deckButton: 64,
  progressBarHeight: 6,
  scoreBadgeWidth: 62,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4 } as const;

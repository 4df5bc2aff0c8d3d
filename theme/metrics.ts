export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const CORNER = { small: 8, control: 14, card: 20, round: 999 } as const;

/** Heights are minimums, so that text can grow. */
export const SIZE = {
  target: 48,
  dockSmall: 52,
  button: 56,
  row: 64,
  dockLarge: 64,
  mainButton: 76,
  page: 720,
} as const;

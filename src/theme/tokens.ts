/** Sizes and typefaces that every theme shares. */
export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 12, round: 999 } as const;
export const fontSize = {
  caption: 12,
  small: 14,
  body: 16,
  large: 18,
  title: 22,
  display: 28,
} as const;

/** PostScript names, which are also the names of the font files on Android. */
export const font = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const iconSize = { xs: 11, sm: 16, md: 24, lg: 48 } as const;
export const stroke = { thin: 1, thick: 2, bar: 3 } as const;
export const opacity = { pressed: 0.6, disabled: 0.4 } as const;
export const touchTarget = 44;
/** Letter spacing of upper-case labels. */
export const tracking = 0.5;

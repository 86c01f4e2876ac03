export const THEME_IDS = [
  'indigo',
  'midnight',
  'amber',
  'phosphor',
  'desk',
  'lagoon',
  'rose',
] as const;

export type ThemeId = (typeof THEME_IDS)[number];

export const INCLUDED_THEME: ThemeId = 'indigo';

export type ProductId =
  | 'replay_pro'
  | 'converter'
  | 'theme_bundle'
  | `theme_${number}`;

/** Themes are numbered from 1, the included one, in the order above. */
export const themeProduct = (theme: ThemeId): ProductId =>
  `theme_${THEME_IDS.indexOf(theme) + 1}`;

export const themeName = (theme: ThemeId): string =>
  theme.charAt(0).toUpperCase() + theme.slice(1);

export function owns(owned: readonly string[], product: ProductId): boolean {
  return (
    owned.includes(product) ||
    product === themeProduct(INCLUDED_THEME) ||
    (product.startsWith('theme_') && owned.includes('theme_bundle'))
  );
}

/** The stores know a product by its id for good, so an id never changes. */
const THEMES = {
  indigo: { name: 'Indigo', product: 'theme_1' },
  midnight: { name: 'Midnight', product: 'theme_2' },
  amber: { name: 'Amber', product: 'theme_3' },
  phosphor: { name: 'Phosphor', product: 'theme_4' },
  desk: { name: 'Desk', product: 'theme_5' },
  lagoon: { name: 'Lagoon', product: 'theme_6' },
  rose: { name: 'Rose', product: 'theme_7' },
} as const;

export type ThemeId = keyof typeof THEMES;

export const THEME_IDS = Object.keys(THEMES) as ThemeId[];

export const INCLUDED_THEME: ThemeId = 'indigo';

export type ProductId =
  | 'replay_pro'
  | 'converter'
  | 'theme_bundle'
  | (typeof THEMES)[ThemeId]['product'];

export const themeProduct = (theme: ThemeId): ProductId =>
  THEMES[theme].product;

export const themeName = (theme: ThemeId): string => THEMES[theme].name;

export function owns(owned: readonly string[], product: ProductId): boolean {
  return (
    owned.includes(product) ||
    product === themeProduct(INCLUDED_THEME) ||
    (product.startsWith('theme_') && owned.includes('theme_bundle'))
  );
}

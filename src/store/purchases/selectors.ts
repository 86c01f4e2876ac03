import {
  INCLUDED_THEME,
  owns,
  themeProduct,
  type ProductId,
  type ThemeId,
} from '../../core/products';
import type { State } from '../state';

export const selectOwns = (state: State, product: ProductId): boolean =>
  owns(state.purchases.owned, product);

export const selectIsPro = (state: State): boolean =>
  selectOwns(state, 'replay_pro');

export const selectHasConverter = (state: State): boolean =>
  selectOwns(state, 'converter');

export function selectThemeId(state: State): ThemeId {
  const { themeId } = state.settings;
  return selectOwns(state, themeProduct(themeId)) ? themeId : INCLUDED_THEME;
}

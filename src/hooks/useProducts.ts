import { useEffect, useState } from 'react';
import { INCLUDED_THEME, THEME_IDS, themeProduct } from '../core/products';
import type { Product } from '../services/billing';
import { loadProducts } from '../store/purchases/actions';
import { useAppDispatch, useAppSelector } from './useStore';

/** What the store offers. The bundle is left out once it would add nothing. */
export function useProducts(): Product[] {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[]>([]);
  useEffect(() => {
    dispatch(loadProducts()).then(setProducts);
  }, [dispatch]);
  const owned = useAppSelector(state => state.purchases.owned);
  const hasEveryTheme = THEME_IDS.every(
    theme => owned.includes(themeProduct(theme)) || theme === INCLUDED_THEME,
  );
  return products.filter(
    ({ id }) => id !== 'theme_bundle' || owned.includes(id) || !hasEveryTheme,
  );
}

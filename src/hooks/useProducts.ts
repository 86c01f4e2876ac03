import { useEffect, useState } from 'react';
import type { Product } from '../services/billing';
import { loadProducts } from '../store/purchases/actions';
import { useAppDispatch } from './useStore';

export function useProducts(): Product[] {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[]>([]);
  useEffect(() => {
    dispatch(loadProducts()).then(setProducts);
  }, [dispatch]);
  return products;
}

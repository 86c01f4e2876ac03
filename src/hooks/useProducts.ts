import { useEffect, useState } from 'react';
import { billing, type Product } from '../services/billing';
import { toastShown } from '../store/ui/slice';
import { useAppDispatch } from './useStore';

export function useProducts(): Product[] {
  const dispatch = useAppDispatch();
  const [products, setProducts] = useState<Product[]>([]);
  useEffect(() => {
    billing
      .getProducts()
      .then(setProducts, () =>
        dispatch(toastShown('The store could not be reached')),
      );
  }, [dispatch]);
  return products;
}

import type { ProductId } from '../core/products';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { Product } from '../services/billing';
import { buy } from '../store/purchaseActions';
import { selectOwns } from '../store/selectors';
import { TextButton } from './Buttons';
import { Tag } from './Notice';

export function BuyButton({
  product,
  onBought,
}: {
  product: Product;
  onBought?(id: ProductId): void;
}) {
  const dispatch = useAppDispatch();
  const owned = useAppSelector(state => selectOwns(state, product.id));
  return owned ? (
    <Tag>Owned</Tag>
  ) : (
    <TextButton
      look="outlined"
      label={`Buy · ${product.price}`}
      name={`Buy ${product.title}, ${product.price}`}
      onPress={async () =>
        (await dispatch(buy(product.id))) && onBought?.(product.id)
      }
    />
  );
}

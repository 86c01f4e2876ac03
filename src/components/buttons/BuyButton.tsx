import type { ProductId } from '../../core/products';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Product } from '../../services/billing';
import { buy } from '../../store/purchases/actions';
import { selectOwns } from '../../store/purchases/selectors';
import { Tag } from '../messages/Tag';
import { TextButton } from './TextButton';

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

import { themeName, themeProduct, type ThemeId } from '../../core/products';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Product } from '../../services/billing';
import { selectOwns, selectThemeId } from '../../store/purchases/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { Tag } from '../messages/Tag';
import { BuyButton } from './BuyButton';
import { TextButton } from './TextButton';

/** Buys a theme and wears it, or wears one that is owned. */
export function ThemeButton({
  themeId,
  product,
}: {
  themeId: ThemeId;
  product?: Product;
}) {
  const dispatch = useAppDispatch();
  const isWorn = useAppSelector(state => selectThemeId(state) === themeId);
  const isOwned = useAppSelector(state =>
    selectOwns(state, themeProduct(themeId)),
  );
  const wear = () => dispatch(settingsChanged({ themeId }));
  if (isWorn) {
    return <Tag>In use</Tag>;
  }
  return isOwned ? (
    <TextButton label="Use" name={`Use ${themeName(themeId)}`} onPress={wear} />
  ) : (
    product && <BuyButton product={product} onBought={wear} />
  );
}

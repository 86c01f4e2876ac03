import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { BuyButton } from '../../components/buttons/BuyButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ThemeButton } from '../../components/buttons/ThemeButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SpaceBetween } from '../../components/layout/SpaceBetween';
import { Notice } from '../../components/messages/Notice';
import { ThemedText } from '../../components/text/ThemedText';
import { ECB_NOTICE } from '../../core/convert/ecbNotice';
import { FREE_REPLAYS } from '../../core/library/saving';
import { THEME_IDS, themeProduct, type ProductId } from '../../core/products';
import { useProducts } from '../../hooks/useProducts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../services/billing';
import { restorePurchases } from '../../store/purchases/actions';
import { selectOwns } from '../../store/purchases/selectors';
import { saveReplay } from '../../store/replays/actions';
import { TrialBilling } from './components/TrialBilling';

const PITCHES: Partial<Record<ProductId, string>> = {
  replay_pro:
    'Unlimited saved Replays, search by name and date, duplicating a bill as a template, and CSV export.',
  converter: `30 currencies and 28 units, converted as you type, also offline. ${ECB_NOTICE}`,
  theme_bundle: 'All six extra themes, three of them dark.',
};

function buttonFor(product: Product) {
  const themeId = THEME_IDS.find(theme => themeProduct(theme) === product.id);
  return themeId ? (
    <ThemeButton themeId={themeId} product={product} />
  ) : (
    <BuyButton product={product} />
  );
}

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>) {
  const dispatch = useAppDispatch();
  const { product: wanted, thenSave } = route.params ?? {};
  const products = [...useProducts()].sort(
    (a, b) => Number(b.id === wanted) - Number(a.id === wanted),
  );
  const fulfilled = useAppSelector(
    state => !!wanted && selectOwns(state, wanted) && !state.purchases.busy,
  );

  const carryOn = useEffectEvent(() => {
    if (thenSave) {
      dispatch(saveReplay(thenSave));
    }
    navigation.goBack();
  });
  useEffect(() => {
    if (fulfilled) {
      carryOn();
    }
  }, [fulfilled]);

  return (
    <ScreenFrame
      title="Store"
      onBack={navigation.goBack}
      actions={
        <View>
          <TextButton
            look="bare"
            label="Restore"
            onPress={() => dispatch(restorePurchases())}
          />
        </View>
      }
    >
      <ScrollPage>
        {thenSave && (
          <Notice
            tone="changed"
            icon="content-save-outline"
            message={`Free use keeps ${FREE_REPLAYS} saved Replays. This one stays as a draft until there is room.`}
          />
        )}
        <Notice
          icon="information-outline"
          message="No payment is taken in this version. Every unlock is one-time: there are no subscriptions."
        />
        {products.map(product => (
          <Panel key={product.id} padded highlighted={product.id === wanted}>
            <ThemedText role="heading" aria-level={2} variant="figure">
              {product.title}
            </ThemedText>
            {PITCHES[product.id] && (
              <ThemedText variant="small" tone="muted">
                {PITCHES[product.id]}
              </ThemedText>
            )}
            <SpaceBetween>{buttonFor(product)}</SpaceBetween>
          </Panel>
        ))}
        <TrialBilling />
      </ScrollPage>
    </ScreenFrame>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { TextButton } from '../../components/Buttons';
import { BuyButton } from '../../components/BuyButton';
import { Frame, Page } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Spread } from '../../components/Row';
import { Txt } from '../../components/Txt';
import { ECB_NOTICE } from '../../core/convert/ecbNotice';
import type { ProductId } from '../../core/products';
import { FREE_REPLAYS } from '../../core/replay/model';
import { useProducts } from '../../hooks/useProducts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { restorePurchases } from '../../store/purchaseActions';
import { saveReplay } from '../../store/replayActions';
import { selectOwns } from '../../store/selectors';
import { TrialBilling } from './components/TrialBilling';

const PITCHES: Partial<Record<ProductId, string>> = {
  replay_pro:
    'Unlimited saved Replays, search by name and date, duplicating a bill as a template, and CSV export.',
  converter: `30 currencies and 28 units, converted as you type, also offline. ${ECB_NOTICE}`,
  theme_bundle: 'All six extra themes, three of them dark.',
};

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
    <Frame title="Store" onBack={navigation.goBack}>
      <Page>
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
            <Txt role="heading" aria-level={2} variant="figure">
              {product.title}
            </Txt>
            {PITCHES[product.id] && (
              <Txt variant="small" tone="muted">
                {PITCHES[product.id]}
              </Txt>
            )}
            <Spread>
              <BuyButton product={product} />
            </Spread>
          </Panel>
        ))}
        <TextButton
          look="bare"
          label="Restore"
          onPress={() => dispatch(restorePurchases())}
        />
        <TrialBilling />
      </Page>
    </Frame>
  );
}

import { BuyButton } from '../../components/buttons/BuyButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SpaceBetween } from '../../components/layout/SpaceBetween';
import { Tag } from '../../components/messages/Tag';
import { ThemedText } from '../../components/text/ThemedText';
import {
  owns,
  THEME_IDS,
  themeName,
  themeProduct,
  type ThemeId,
} from '../../core/products';
import { useProducts } from '../../hooks/useProducts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectThemeId } from '../../store/purchases/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { ThemePreview } from './components/ThemePreview';

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const dispatch = useAppDispatch();
  const products = useProducts();
  const owned = useAppSelector(state => state.purchases.owned);
  const current = useAppSelector(selectThemeId);
  const bundle = products.find(({ id }) => id === 'theme_bundle');

  function controlOf(themeId: ThemeId) {
    const wear = () => dispatch(settingsChanged({ themeId }));
    const product = products.find(({ id }) => id === themeProduct(themeId));
    if (themeId === current) {
      return <Tag>In use</Tag>;
    }
    return owns(owned, themeProduct(themeId)) ? (
      <TextButton
        label="Use"
        name={`Use ${themeName(themeId)}`}
        onPress={wear}
      />
    ) : (
      product && <BuyButton product={product} onBought={wear} />
    );
  }

  return (
    <ScreenFrame title="Themes" onBack={navigation.goBack}>
      <ScrollPage>
        {bundle && (
          <Panel padded title="All six extra themes">
            <SpaceBetween>
              <BuyButton product={bundle} />
            </SpaceBetween>
          </Panel>
        )}
        {THEME_IDS.map(themeId => (
          <Panel key={themeId} padded highlighted={themeId === current}>
            <ThemedText role="heading" aria-level={2} variant="figure">
              {themeName(themeId)}
            </ThemedText>
            <ThemePreview themeId={themeId} />
            <SpaceBetween>{controlOf(themeId)}</SpaceBetween>
          </Panel>
        ))}
      </ScrollPage>
    </ScreenFrame>
  );
}

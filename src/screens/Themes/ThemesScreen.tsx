import { TextButton } from '../../components/Buttons';
import { BuyButton } from '../../components/BuyButton';
import { Frame, Page } from '../../components/Frame';
import { Tag } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Spread } from '../../components/Row';
import { Txt } from '../../components/Txt';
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
import { selectThemeId } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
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
    <Frame title="Themes" onBack={navigation.goBack}>
      <Page>
        {bundle && (
          <Panel padded title="All six extra themes">
            <Spread>
              <BuyButton product={bundle} />
            </Spread>
          </Panel>
        )}
        {THEME_IDS.map(themeId => (
          <Panel key={themeId} padded highlighted={themeId === current}>
            <Txt role="heading" aria-level={2} variant="figure">
              {themeName(themeId)}
            </Txt>
            <ThemePreview themeId={themeId} />
            <Spread>{controlOf(themeId)}</Spread>
          </Panel>
        ))}
      </Page>
    </Frame>
  );
}

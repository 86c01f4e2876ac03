import { BuyButton } from '../../components/buttons/BuyButton';
import { ThemeButton } from '../../components/buttons/ThemeButton';
import { Panel } from '../../components/layout/Panel';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SpaceBetween } from '../../components/layout/SpaceBetween';
import { ThemedText } from '../../components/text/ThemedText';
import { THEME_IDS, themeName, themeProduct } from '../../core/products';
import { useProducts } from '../../hooks/useProducts';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectThemeId } from '../../store/purchases/selectors';
import { ThemePreview } from './components/ThemePreview';

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const products = useProducts();
  const current = useAppSelector(selectThemeId);
  const bundle = products.find(({ id }) => id === 'theme_bundle');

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
            <SpaceBetween>
              <ThemeButton
                themeId={themeId}
                product={products.find(
                  ({ id }) => id === themeProduct(themeId),
                )}
              />
            </SpaceBetween>
          </Panel>
        ))}
      </ScrollPage>
    </ScreenFrame>
  );
}

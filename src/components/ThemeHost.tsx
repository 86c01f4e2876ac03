import { useMemo, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThemeId } from '../core/products';
import { useViewport } from '../hooks/useViewport';
import { paperTheme } from '../theme/libraryThemes';
import { createTheme, isCompact, palettes, ThemeContext } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { columnOf } from './styles/Shell.styles';

const paperSettings = {
  icon: ({ name }: { name: string }) => (
    <Icon name={name as IconName} tone="muted" />
  ),
};

export function ThemeHost({
  themeId,
  children,
}: {
  themeId: ThemeId;
  children: ReactNode;
}) {
  const viewport = useViewport();
  const { width, height, textScale } = viewport;
  const [landscape, compact] = [width > height, isCompact(viewport)];
  const colors = palettes[themeId];
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => createTheme(colors, textScale, landscape, compact),
    [colors, textScale, landscape, compact],
  );
  const paper = useMemo(
    () => paperTheme(colors, reducedMotion),
    [colors, reducedMotion],
  );
  const { around, column } = columnOf(colors, width);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colors.dark ? 'light-content' : 'dark-content'} />
      <View style={around}>
        <View style={column}>
          <PaperProvider theme={paper} settings={paperSettings}>
            {children}
          </PaperProvider>
        </View>
      </View>
    </ThemeContext>
  );
}

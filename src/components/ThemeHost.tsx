import { useMemo, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThemeId } from '../core/products';
import { useViewport } from '../hooks/useViewport';
import { paperTheme } from '../theme/libraryThemes';
import { createTheme, palettes, ThemeContext } from '../theme/theme';
import { columnOf } from './styles/Shell.styles';

export function ThemeHost({
  themeId,
  children,
}: {
  themeId: ThemeId;
  children: ReactNode;
}) {
  const { width, height, textScale } = useViewport();
  const colors = palettes[themeId];
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => createTheme(colors, { width, height, textScale }),
    [colors, width, height, textScale],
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
          <PaperProvider theme={paper}>{children}</PaperProvider>
        </View>
      </View>
    </ThemeContext>
  );
}

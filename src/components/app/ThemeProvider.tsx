import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { ThemeId } from '../../core/products';
import { useViewport } from '../../hooks/useViewport';
import { paperTheme } from '../../theme/libraryThemes';
import { createTheme, palettes, ThemeContext } from '../../theme/theme';

export function ThemeProvider({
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
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

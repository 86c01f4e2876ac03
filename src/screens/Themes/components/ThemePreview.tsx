import { useMemo } from 'react';
import type { ThemeId } from '../../../core/products';
import {
  createTheme,
  palettes,
  PLAIN_PHONE,
  ThemeContext,
} from '../../../theme/theme';
import { ThemeSample } from './ThemeSample';

export function ThemePreview({ themeId }: { themeId: ThemeId }) {
  const theme = useMemo(
    () => createTheme(palettes[themeId], PLAIN_PHONE),
    [themeId],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeSample />
    </ThemeContext>
  );
}

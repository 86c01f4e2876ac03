import { DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import type { Palette } from './palettes';
import { font } from './tokens';

const BACKDROP = 'rgba(0, 0, 0, 0.5)';

export function paperTheme(colors: Palette, reducedMotion: boolean) {
  const base = colors.dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: reducedMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: font.regular } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.ground,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      outline: colors.border,
      error: colors.error,
      backdrop: BACKDROP,
    },
  };
}

export const navigationTheme = (colors: Palette) => ({
  ...DefaultTheme,
  dark: colors.dark,
  colors: {
    ...DefaultTheme.colors,
    background: colors.ground,
    card: colors.surface,
    border: colors.border,
    text: colors.text,
  },
});

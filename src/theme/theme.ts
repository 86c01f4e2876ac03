import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeId } from '../core/products';
import {
  amber,
  desk,
  indigo,
  lagoon,
  midnight,
  phosphor,
  rose,
  type Palette,
} from './palettes';
import { font, radius, space, stroke } from './tokens';

export const palettes: Record<ThemeId, Palette> = {
  indigo,
  midnight,
  amber,
  phosphor,
  desk,
  lagoon,
  rose,
};

export interface Viewport {
  width: number;
  height: number;
  textScale: number;
}

const MAX_TEXT_SCALE = 2;
const LINE_HEIGHT = 1.35;
const ROOMY_HEIGHT = 740;

/** The palette and the few facts about the screen that styles depend on. */
export function createTheme(
  colors: Palette,
  textScale: number,
  landscape: boolean,
  compact: boolean,
) {
  return {
    colors,
    landscape,
    compact,
    textScale,
    /** The margin of a screen, and the gap between keys. */
    gutter: compact ? space.sm : space.md,
    gap: compact ? space.xs : space.sm,
    /** Text is scaled here and nowhere else. `cap` is for text that is large already. */
    type(
      size: number,
      family: keyof typeof font = 'regular',
      cap = MAX_TEXT_SCALE,
    ) {
      const fontSize = size * Math.min(textScale, cap);
      return {
        fontFamily: font[family],
        fontSize,
        lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
      };
    },
    outline: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: stroke.thin,
      borderRadius: radius.md,
    },
  };
}

export const isCompact = ({ height }: Viewport): boolean =>
  height < ROOMY_HEIGHT;

export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext(createTheme(indigo, 1, false, false));

export const useTheme = (): Theme => useContext(ThemeContext);

/** A hook for a style sheet, which is built once for each theme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

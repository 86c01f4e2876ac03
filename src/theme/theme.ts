import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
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
import { font, fontSize as sizes, radius, space, stroke } from './tokens';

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
const ROOMY_HEIGHT = 800;
/** The least that holds a keypad and the tape side by side. */
const TABLET = { width: 720, height: 600 };

/** The width of a bold digit, in font sizes, and the most that stands beside a number. */
const DIGIT_WIDTH = 0.63;
const BESIDE_A_NUMBER = 110;

const longestNumber = (text: string) =>
  Math.max(
    0,
    ...Array.from(
      text.matchAll(/−?\d(?:E−?|[\d.,'’\u00a0\u202f])*/g),
      ([run]) => run.length,
    ),
  );

/** The palette and the few facts about the screen that styles depend on. */
export function createTheme(colors: Palette, viewport: Viewport) {
  const { width, height, textScale } = viewport;
  const tablet = width >= TABLET.width && height >= TABLET.height;
  const landscape = width > height;
  const compact = height < ROOMY_HEIGHT;
  const column = (landscape || tablet ? width / 2 : width) - BESIDE_A_NUMBER;
  return {
    colors,
    viewport,
    landscape,
    tablet,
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
    /** Smaller type, where a number in the text would otherwise break across lines. */
    fitNumbers(
      text: string,
      { fontSize = 0 }: TextStyle,
    ): TextStyle | undefined {
      const fitting = column / DIGIT_WIDTH / longestNumber(text);
      return fitting < fontSize
        ? { fontSize: Math.max(fitting, sizes.caption) }
        : undefined;
    },
    outline: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: stroke.thin,
      borderRadius: radius.md,
    },
  };
}

/** For what is drawn the same on every screen, such as a theme's preview. */
export const PLAIN_PHONE: Viewport = { width: 390, height: 844, textScale: 1 };

export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext(createTheme(indigo, PLAIN_PHONE));

export const useTheme = (): Theme => useContext(ThemeContext);

/** A hook for a style sheet, which is built once for each theme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const cache = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(build(theme));
    cache.set(theme, styles);
    return styles;
  };
}

import { useWindowDimensions } from 'react-native';
import type { Viewport } from '../theme/theme';

const DEFAULT_FONT_SIZE = 16;

/** The browser's font size stands in for a phone's; `?textScale=2` overrides it. */
const textScale =
  Number(new URLSearchParams(location.search).get('textScale')) ||
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_SIZE;

export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  return { width, height, textScale };
}

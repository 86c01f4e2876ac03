import { useWindowDimensions } from 'react-native';
import type { Viewport } from '../theme/theme';

const PHONE = { width: 420, landscapeHeight: 500, widest: 480 };
const DEFAULT_FONT_SIZE = 16;

/** The browser's font size stands in for a phone's; `?textScale=2` overrides it. */
const textScale =
  Number(new URLSearchParams(location.search).get('textScale')) ||
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_SIZE;

/** A desktop window holds the app in a column as wide as a phone. */
export function useViewport(): Viewport {
  const { width, height } = useWindowDimensions();
  const desktop = width > PHONE.widest && height > PHONE.landscapeHeight;
  return { width: desktop ? PHONE.width : width, height, textScale };
}

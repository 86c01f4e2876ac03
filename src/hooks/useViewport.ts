import { useWindowDimensions } from 'react-native';
import type { Viewport } from '../theme/theme';

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  return { width, height, textScale: fontScale };
}

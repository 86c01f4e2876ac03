import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Viewport } from '../theme/theme';

export function useViewport(): Viewport {
  // The window's own dimensions can go stale when an iPad resizes it.
  const { width, height } = useSafeAreaFrame();
  return { width, height, textScale: useWindowDimensions().fontScale };
}

import {
  useExclusiveGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const BETWEEN_TAPS_MS = 300;
const SLIP = 12;

/** A single tap fires only once the double tap has failed. */
export function useTaps(onTap: () => void, onDoubleTap: () => void) {
  const common = { runOnJS: true, disableReanimated: true, maxDistance: SLIP };
  const double = useTapGesture({
    ...common,
    numberOfTaps: 2,
    maxDelay: BETWEEN_TAPS_MS,
    onActivate: onDoubleTap,
  });
  const single = useTapGesture({ ...common, onActivate: onTap });
  return useExclusiveGestures(double, single);
}

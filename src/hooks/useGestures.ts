import { useRef } from 'react';
import {
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const BETWEEN_TAPS_MS = 300;
const HOLD_MS = 400;
const SLIP = 12;
const DRAG_STEP = 14;

/**
 * These callbacks dispatch actions, so they stay on the JavaScript thread. The
 * call also hides them from Babel, which makes worklets of a literal's.
 */
const onJsThread = <Config>(config: Config) => ({
  ...config,
  runOnJS: true,
  disableReanimated: true,
});

/** A single tap fires only once the double tap has failed. */
export function useTaps(onTap: () => void, onDoubleTap: () => void) {
  const double = useTapGesture(
    onJsThread({
      numberOfTaps: 2,
      maxDelay: BETWEEN_TAPS_MS,
      maxDistance: SLIP,
      onActivate: onDoubleTap,
    }),
  );
  const single = useTapGesture(
    onJsThread({ maxDistance: SLIP, onActivate: onTap }),
  );
  return useExclusiveGestures(double, single);
}

/** Reports where in its view a finger has come to rest. */
export const useHold = (onHold: (point: { x: number; y: number }) => void) =>
  useLongPressGesture(
    onJsThread({ minDuration: HOLD_MS, maxDistance: SLIP, onActivate: onHold }),
  );

/** Reports a sideways drag step by step. */
export function useSidewaysDrag(onStep: (way: 'left' | 'right') => void) {
  const steps = useRef(0);
  const slack: [number, number] = [-DRAG_STEP, DRAG_STEP];
  return usePanGesture(
    onJsThread({
      activeOffsetX: slack,
      failOffsetY: slack,
      onBegin: () => (steps.current = 0),
      onUpdate({ translationX }: { translationX: number }) {
        const wanted = Math.trunc(translationX / DRAG_STEP);
        while (steps.current !== wanted) {
          onStep(wanted > steps.current ? 'right' : 'left');
          steps.current += Math.sign(wanted - steps.current);
        }
      },
    }),
  );
}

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

/** Reports a drag step by step: 1 to the right or down, and -1 back. */
export function useDrag(
  axis: 'horizontal' | 'vertical',
  onStep: (step: number) => void,
) {
  const steps = useRef(0);
  const slack: [number, number] = [-DRAG_STEP, DRAG_STEP];
  const horizontal = axis === 'horizontal';
  return usePanGesture(
    onJsThread({
      ...(horizontal
        ? { activeOffsetX: slack, failOffsetY: slack }
        : { activeOffsetY: slack, failOffsetX: slack }),
      onBegin: () => (steps.current = 0),
      onUpdate(drag: { translationX: number; translationY: number }) {
        const distance = horizontal ? drag.translationX : drag.translationY;
        const wanted = Math.trunc(distance / DRAG_STEP);
        while (steps.current !== wanted) {
          const step = Math.sign(wanted - steps.current);
          onStep(step);
          steps.current += step;
        }
      },
    }),
  );
}

import { useMemo } from 'react';
import {
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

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

// The formula renders at every key. A new config would go to the native handler each time.

/** Reports where in its view a finger has come to rest. */
export function useHold(onHold: (point: { x: number; y: number }) => void) {
  const onActivate = useLatestCallback(onHold);
  const config = useMemo(
    () => onJsThread({ minDuration: HOLD_MS, maxDistance: SLIP, onActivate }),
    [onActivate],
  );
  return useLongPressGesture(config);
}

function dragConfig(horizontal: boolean, onStep: (step: number) => void) {
  const slack: [number, number] = [-DRAG_STEP, DRAG_STEP];
  let steps = 0;
  return onJsThread({
    ...(horizontal
      ? { activeOffsetX: slack, failOffsetY: slack }
      : { activeOffsetY: slack, failOffsetX: slack }),
    onBegin: () => (steps = 0),
    onUpdate(drag: { translationX: number; translationY: number }) {
      const distance = horizontal ? drag.translationX : drag.translationY;
      const wanted = Math.trunc(distance / DRAG_STEP);
      while (steps !== wanted) {
        const step = Math.sign(wanted - steps);
        onStep(step);
        steps += step;
      }
    },
  });
}

/** Reports a drag step by step: 1 to the right or down, and -1 back. */
export function useDrag(
  axis: 'horizontal' | 'vertical',
  onStep: (step: number) => void,
) {
  const report = useLatestCallback(onStep);
  const config = useMemo(
    () => dragConfig(axis === 'horizontal', report),
    [axis, report],
  );
  return usePanGesture(config);
}

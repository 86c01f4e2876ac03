import { useMemo } from 'react';
import {
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

const SINGLE_TAP = { numberOfTaps: 1 };
const DOUBLE_TAP = { numberOfTaps: 2, maxDelay: 300 };
const HOLD = { minDuration: 400 };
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

/** A config that lasts between renders, for each new one goes to the native handler. */
function useActivation<Settings, Event>(
  settings: Settings,
  run: (event: Event) => void,
) {
  const onActivate = useLatestCallback(run);
  return useMemo(
    () => onJsThread({ ...settings, maxDistance: SLIP, onActivate }),
    [settings, onActivate],
  );
}

/** A single tap fires only once the double tap has failed. */
export function useTaps(onTap: () => void, onDoubleTap: () => void) {
  const double = useTapGesture(useActivation(DOUBLE_TAP, onDoubleTap));
  const single = useTapGesture(useActivation(SINGLE_TAP, onTap));
  return useExclusiveGestures(double, single);
}

/** Reports where in its view a finger has come to rest. */
export const useHold = (onHold: (point: { x: number; y: number }) => void) =>
  useLongPressGesture(useActivation(HOLD, onHold));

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

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, known before its first paint, and the props that measure it. */
export function useSize(guess: Size) {
  const [size, setSize] = useState(guess);
  const update = useCallback(({ width, height }: Size) => {
    // A screen that is out of sight has no size, and keeps its last one.
    if (width > 0) {
      setSize(old =>
        Math.abs(old.width - width) < 1 && Math.abs(old.height - height) < 1
          ? old
          : { width, height },
      );
    }
  }, []);
  const ref = useCallback(
    (view: View | null) => {
      if (view) {
        update(view.getBoundingClientRect());
      }
    },
    [update],
  );
  const onLayout = (event: LayoutChangeEvent) =>
    update(event.nativeEvent.layout);
  return [size, { ref, onLayout }] as const;
}

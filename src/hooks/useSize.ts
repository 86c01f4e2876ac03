import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, known before its first paint, and the props that measure it. */
export function useSize(guess: Size) {
  const [size, setSize] = useState(guess);
  const measured = useMemo(() => {
    function update({ width, height }: Size) {
      // A screen that is out of sight has no size, and keeps its last one.
      if (width > 0) {
        setSize(old =>
          Math.abs(old.width - width) < 1 && Math.abs(old.height - height) < 1
            ? old
            : { width, height },
        );
      }
    }
    return {
      ref(view: View | null) {
        if (view) {
          update(view.getBoundingClientRect());
        }
      },
      onLayout: (event: LayoutChangeEvent) => update(event.nativeEvent.layout),
    };
  }, []);
  return [size, measured] as const;
}

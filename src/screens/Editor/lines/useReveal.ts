import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

export type Reveal = ReturnType<typeof useReveal>;

/** Keeps one row in view, also when the keypad takes half of the list's height. */
export function useReveal(
  rows: Map<string, View>,
  id: string | undefined,
  index: number,
) {
  const [moveListeners] = useState(() => new Set<() => void>());
  const onMoved = () => moveListeners.forEach(listener => listener());
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const window = useRef({ top: 0, height: 0, whole: 0 });

  const reveal = useCallback(() => {
    if (content.current && id) {
      rows
        .get(id)
        ?.measureLayout(content.current, (_x, top, _width, height) => {
          const lowest = top + height - window.current.height;
          const y = Math.min(top, Math.max(window.current.top, lowest));
          scroll.current?.scrollTo({ y, animated: false });
        });
    }
  }, [rows, id]);
  useEffect(reveal, [reveal, index]);

  return {
    content,
    scroll,
    window,
    moveListeners,
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        window.current.top = nativeEvent.contentOffset.y;
        onMoved();
      },
      onContentSizeChange: (_: number, whole: number) => {
        window.current.whole = whole;
        reveal();
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        window.current.height = nativeEvent.layout.height;
        onMoved();
        reveal();
      },
    },
  };
}

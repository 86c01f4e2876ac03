import { useCallback, useEffect, useRef, type RefObject } from 'react';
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
  scroll: RefObject<ScrollView | null>,
  rows: Map<string, View>,
  { id, index }: { id: string | undefined; index: number },
  onMoved: () => void,
) {
  const content = useRef<View>(null);
  const window = useRef({ top: 0, height: 0, whole: 0 });

  const reveal = useCallback(
    (onlyIfNear?: boolean) => {
      if (content.current && id) {
        rows
          .get(id)
          ?.measureLayout(content.current, (_x, top, _width, height) => {
            const lowest = top + height - window.current.height;
            const y = Math.min(top, Math.max(window.current.top, lowest));
            if (!onlyIfNear || Math.abs(y - window.current.top) <= height) {
              scroll.current?.scrollTo({ y, animated: false });
            }
          });
      }
    },
    [scroll, rows, id],
  );
  useEffect(() => reveal(), [reveal, index]);

  return {
    content,
    scroll,
    window,
    scrollProps: {
      ref: scroll,
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        window.current.top = nativeEvent.contentOffset.y;
        onMoved();
      },
      onContentSizeChange: (_: number, whole: number) => {
        window.current.whole = whole;
        onMoved();
        // A row that is scrolled into sight may have a new height, which must not pull the list back.
        reveal(true);
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        window.current.height = nativeEvent.layout.height;
        onMoved();
        reveal();
      },
    },
  };
}

import { useCallback, useEffect, useRef } from 'react';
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
  onMoved: () => void,
) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const window = useRef({ top: 0, height: 0, whole: 0 });
  const lastTop = useRef(0);

  const reveal = useCallback(
    (unlessScrolledAway?: boolean) => {
      const offsetFor = (top: number, height: number) =>
        Math.min(
          top,
          Math.max(window.current.top, top + height - window.current.height),
        );
      if (content.current && id) {
        rows
          .get(id)
          ?.measureLayout(content.current, (_x, top, _width, height) => {
            const isAway = [top, lastTop.current].every(
              place =>
                Math.abs(offsetFor(place, height) - window.current.top) >
                height,
            );
            lastTop.current = top;
            if (!(unlessScrolledAway && isAway)) {
              scroll.current?.scrollTo({
                y: offsetFor(top, height),
                animated: false,
              });
            }
          });
      }
    },
    [rows, id],
  );
  useEffect(() => reveal(), [reveal, index]);

  return {
    content,
    scroll,
    window,
    /** On Android a bounding box can lag behind a scroll, so this goes by the content's and the last event. */
    inSight() {
      const frame = scroll.current
        ?.getNativeScrollRef()
        ?.getBoundingClientRect();
      const top =
        (content.current?.getBoundingClientRect().top ?? 0) +
        window.current.top;
      return frame && { top, bottom: top + frame.height };
    },
    scrollProps: {
      ref: scroll,
      // With more than this, Android may drop a scroll's last event.
      scrollEventThrottle: 16,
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

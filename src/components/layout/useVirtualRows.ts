import {
  createContext,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** How far beyond a list's edges rows are drawn, in points. Each of those adds to the cost of a key. */
export const DRAW_DISTANCE = 50;

/** Gets the list's place on the screen. */
type Listener = (list: { top: number; bottom: number }) => void;

export const VirtualRows = createContext<Set<Listener> | null>(null);

/**
 * While `isOn`, the rows of a scroll view that are out of sight are left empty.
 * Provide `listeners` as `VirtualRows`, and call `update` when rows may have moved.
 */
export function useVirtualRows(
  scroll: RefObject<ScrollView | null>,
  isOn: boolean,
) {
  // The rows out of sight go, or come back, after the frame that shows the others.
  const isApplied = useDeferredValue(isOn);
  const listeners = useMemo(
    () => (isApplied ? new Set<Listener>() : null),
    [isApplied],
  );
  const update = useLatestCallback(() => {
    const list =
      listeners &&
      scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (list) {
      listeners.forEach(listener => listener(list));
    }
  });
  useLayoutEffect(update, [update, isOn, listeners]);
  return { listeners, update };
}

/** The height that a row is to keep while it is left empty. Undefined while it is drawn. */
export function useEmptyHeight(row: RefObject<View | null>) {
  const listeners = useContext(VirtualRows);
  const [height, setHeight] = useState<number>();
  if (height && !listeners) {
    setHeight(undefined);
  }
  useLayoutEffect(() => {
    const follow: Listener = list => {
      const box = row.current?.getBoundingClientRect();
      const isOutOfSight =
        box &&
        (box.bottom < list.top - DRAW_DISTANCE ||
          box.top > list.bottom + DRAW_DISTANCE);
      setHeight(isOutOfSight ? height ?? box.height : undefined);
    };
    listeners?.add(follow);
    return () => {
      listeners?.delete(follow);
    };
  }, [listeners, row, height]);
  return height;
}

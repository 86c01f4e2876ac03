import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  useTransition,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { DRAW_DISTANCE } from './listWindow';

/** What a list shows, in the coordinates of its rows' bounding boxes. */
type InSight = { top: number; bottom: number };

type Listener = (list: InSight) => void;

export const VirtualRows = createContext<Set<Listener> | null>(null);

/**
 * While `isOn`, the rows of a scroll view that are out of sight are left empty.
 * Provide `listeners` as `VirtualRows`, and call `update` when rows may have moved.
 */
export function useVirtualRows(
  isOn: boolean,
  inSight: () => InSight | undefined,
) {
  const [listeners, setListeners] = useState(() => new Set<Listener>());
  const drawInSight = useLatestCallback(() => {
    const list = inSight();
    if (list) {
      listeners.forEach(listener => listener(list));
    }
  });
  const [isEnding, startTransition] = useTransition();
  const wasOn = useRef(false);
  useLayoutEffect(() => {
    if (wasOn.current && !isOn) {
      drawInSight();
      // With new listeners all the other rows are drawn, after this frame.
      startTransition(() => setListeners(new Set()));
    }
    wasOn.current = isOn;
  }, [isOn, drawInSight]);
  const update = useLatestCallback(() => {
    if (isOn || isEnding) {
      drawInSight();
    }
  });
  useLayoutEffect(update, [update, listeners]);
  return { listeners, update };
}

/** The height that a row is to keep while it is left empty. Undefined while it is drawn. */
export function useEmptyHeight(row: RefObject<View | null>) {
  const listeners = useContext(VirtualRows);
  const [emptied, setEmptied] = useState<{ by: unknown; height: number }>();
  useLayoutEffect(() => {
    let isEmpty = false;
    const follow: Listener = list => {
      const box = row.current?.getBoundingClientRect();
      const isOutOfSight =
        !!box &&
        (box.bottom < list.top - DRAW_DISTANCE ||
          box.top > list.bottom + DRAW_DISTANCE);
      if (isOutOfSight !== isEmpty) {
        isEmpty = isOutOfSight;
        setEmptied(
          isOutOfSight ? { by: listeners, height: box.height } : undefined,
        );
      }
    };
    listeners?.add(follow);
    return () => {
      listeners?.delete(follow);
    };
  }, [listeners, row]);
  return emptied?.by === listeners ? emptied.height : undefined;
}

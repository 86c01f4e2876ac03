import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import type { Reveal } from './useReveal';

const EDGE = { size: 48, step: 10, everyMs: 16 };

interface Drag {
  from: number;
  to: number;
  /** How far the lifted row is from its place, and how high it is. */
  offset: number;
  height: number;
}

/** Where things were when the row was lifted, and where the finger is now. */
interface Grip {
  from: number;
  boxes: { top: number; height: number }[];
  scrolled: number;
  startY?: number;
  y?: number;
}

/** A row that is held can be dragged to another place. Near an edge, the list scrolls. */
export function useRowDrag(
  rowViews: () => (View | undefined)[],
  { scroll, window }: Reveal,
  onMove: (from: number, to: number) => void,
) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const grip = useRef<Grip | null>(null);
  const views = useRef(rowViews);
  useEffect(() => {
    views.current = rowViews;
  });

  const follow = useCallback((): Drag | null => {
    const {
      from = 0,
      boxes = [],
      scrolled = 0,
      startY = 0,
      y = startY,
    } = grip.current ?? {};
    const own = boxes[from];
    if (!own) {
      return null;
    }
    const offset = y - startY + window.current.top - scrolled;
    const top = own.top + offset;
    const to = boxes.filter(
      (box, index) =>
        index !== from &&
        box.top + box.height / 2 < (index < from ? top : top + own.height),
    ).length;
    const now = { from, to, offset, height: own.height };
    setDrag(now);
    return now;
  }, [window]);

  const end = useCallback(() => {
    grip.current = null;
    setDrag(null);
  }, []);

  const scrollAtEdge = useEffectEvent(() => {
    const frame = scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
    const y = grip.current?.y;
    const side =
      frame && y !== undefined
        ? Number(y > frame.bottom - EDGE.size) -
          Number(y < frame.top + EDGE.size)
        : 0;
    if (side !== 0) {
      const { top, whole, height } = window.current;
      const next = Math.max(
        0,
        Math.min(whole - height, top + side * EDGE.step),
      );
      window.current.top = next;
      scroll.current?.scrollTo({ y: next, animated: false });
      follow();
    }
  });
  const dragging = !!drag;
  useEffect(() => {
    const timer = dragging && setInterval(() => scrollAtEdge(), EDGE.everyMs);
    return timer ? () => clearInterval(timer) : undefined;
  }, [dragging]);

  function track({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    if (grip.current) {
      grip.current.startY ??= pageY;
      grip.current.y = pageY;
    }
    return !!grip.current;
  }

  /** How far the gap above a row has moved, to make room for the lifted one. */
  function gapShift(index: number): number {
    if (!drag) {
      return 0;
    }
    const { from, to, height } = drag;
    return (
      height *
      (Number(to < index && index <= from) -
        Number(from < index && index <= to))
    );
  }

  return {
    lifted: drag?.from,
    gapShift,
    shiftOf: (index: number) =>
      drag && index === drag.from
        ? drag.offset
        : gapShift(drag && index < drag.from ? index + 1 : index),
    lift: useCallback(
      (from: number) => {
        const boxes = views
          .current()
          .flatMap(view => view?.getBoundingClientRect() ?? []);
        grip.current = { from, boxes, scrolled: window.current.top };
        follow();
      },
      [follow, window],
    ),
    /** The row's own press ends when the list takes the touch, too. */
    letGo: useCallback(() => {
      if (grip.current?.y === undefined) {
        end();
      }
    }, [end]),
    responder: {
      onMoveShouldSetResponderCapture: track,
      onResponderTerminationRequest: () => false,
      onResponderTerminate: end,
      onResponderMove(event: GestureResponderEvent) {
        track(event);
        follow();
      },
      onResponderRelease() {
        const last = follow();
        end();
        if (last) {
          onMove(last.from, last.to);
        }
      },
    },
  };
}

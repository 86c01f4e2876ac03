import { startTransition, useEffect, useState } from 'react';
import type { View } from 'react-native';
import { useAppSelector } from '../../../hooks/useStore';
import type { Reveal } from './useReveal';

/** Longer than a glance at the receipt between two digits. */
const PAUSE_MS = 2000;

/** An edit can shorten the rows above one, and so bring it into view. */
const MARGIN = 60;

/**
 * Tells whether a view need not follow `value` yet. While a line is typed, what
 * is out of sight follows once the typing pauses or the list moves.
 */
export function useCanWait(value: unknown, { scroll, moveListeners }: Reveal) {
  const editing = useAppSelector(state => !!state.editor.edited);
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const settle = () => setSettled(value);
    const timer = setTimeout(() => startTransition(settle), PAUSE_MS);
    moveListeners.add(settle);
    return () => {
      clearTimeout(timer);
      moveListeners.delete(settle);
    };
  }, [value, moveListeners]);

  const frame =
    editing &&
    value !== settled &&
    scroll.current?.getNativeScrollRef()?.getBoundingClientRect();
  let isPastFrame = false;
  /** Ask from the top down: once one view is below the list's window, no other is measured. */
  return (view: View | null | undefined): boolean => {
    if (!frame || !view || isPastFrame) {
      return isPastFrame;
    }
    const box = view.getBoundingClientRect();
    isPastFrame = box.top > frame.bottom + MARGIN;
    return isPastFrame || box.bottom < frame.top - MARGIN;
  };
}

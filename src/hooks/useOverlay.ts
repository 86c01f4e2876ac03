import { addListener } from '@reduxjs/toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { addBackSteps } from '../services/device/back';
import { launched } from '../store/ui/slice';
import { useAppDispatch } from './useStore';

/** Draws an overlay. `open` is false while it leaves. */
export type DrawOverlay = (open: boolean) => ReactNode;

export const OverlayContext = createContext<{
  show(id: string, draw: DrawOverlay): void;
  hide(id: string): void;
} | null>(null);

/** Whether a dialog, sheet or menu is open. */
export const CoveredContext = createContext(false);

/**
 * Draws an overlay for as long as the caller is mounted, and closes it when a
 * link or quick action arrives, or on Back. What it draws is outside navigation
 * and a render late, so a text field's state belongs in there.
 */
export function useOverlay(draw: DrawOverlay, onClose: () => void): void {
  const id = useId();
  const overlays = useContext(OverlayContext);
  const dispatch = useAppDispatch();
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => overlays?.show(id, draw));
  useLayoutEffect(() => () => overlays?.hide(id), [overlays, id]);
  useEffect(() => addBackSteps('overlay', 1, () => close()), []);
  useEffect(
    () =>
      dispatch(addListener({ actionCreator: launched, effect: () => close() })),
    [dispatch],
  );
}

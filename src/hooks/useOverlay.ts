import { useEffect, useEffectEvent, useState } from 'react';
import { overlaysChanged } from '../store/ui/slice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Counts an overlay as open, and closes it when a link or quick action arrives. */
export function useOverlay(onClose: () => void): void {
  const dispatch = useAppDispatch();
  const launches = useAppSelector(state => state.ui.launches);
  const [openedAt] = useState(launches);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    dispatch(overlaysChanged(1));
    return () => {
      dispatch(overlaysChanged(-1));
    };
  }, [dispatch]);

  useEffect(() => {
    if (launches !== openedAt) {
      close();
    }
  }, [launches, openedAt]);
}

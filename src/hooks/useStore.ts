import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import type { Store } from '../store/openStore';
import type { State } from '../store/state';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

/** Keeps its last value while the screen is behind another, which then renders alone. */
export function useFocusedSelector<T>(selector: (state: State) => T): T {
  const focused = useIsFocused();
  return useAppSelector(selector, (a, b) => !focused || a === b);
}

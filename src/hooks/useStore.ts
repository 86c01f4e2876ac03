import { useDispatch, useSelector } from 'react-redux';
import type { Store } from '../store/openStore';
import type { State } from '../store/state';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

import { useNavigation } from '@react-navigation/native';
import { editingEnded } from '../store/editor/slice';
import { saveReplay } from '../store/replays/actions';
import { useAppDispatch } from './useStore';

/** SAVE, which opens the Store when the free Replays are used up. */
export function useSave(id: string): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return () => {
    dispatch(editingEnded());
    if (!dispatch(saveReplay(id))) {
      navigation.navigate('Store', { product: 'replay_pro', thenSave: id });
    }
  };
}

import { useState } from 'react';
import { useStore } from 'react-redux';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAppDispatch, useFocusedSelector } from '../../../hooks/useStore';
import type { State } from '../../../store/state';
import { selectTargets } from '../../../store/tape/selectors';
import {
  entriesToggled,
  selectionCleared,
} from '../../../store/tape/viewSlice';
import { useTapeActions } from '../useTapeActions';
import { Receipt, type ReceiptContent } from './Receipt';

const useHasAny = (name: keyof ReturnType<typeof selectTargets>) =>
  useFocusedSelector(state => selectTargets(state)[name].length > 0);

/** The app bar's buttons. */
export function TapeActions() {
  const dispatch = useAppDispatch();
  const { remove, clear } = useTapeActions();
  const store = useStore<State>();
  const targets = () => selectTargets(store.getState());
  const selecting = useHasAny('selection');
  const canSelect = useHasAny('unselected');
  const canDelete = useHasAny('toDelete');
  const canShare = useHasAny('toShare');
  const [sharing, setSharing] = useState<ReceiptContent | null>(null);

  return (
    <>
      {selecting && (
        <IconButton
          icon="close"
          label="Clear selection"
          onPress={() => dispatch(selectionCleared())}
        />
      )}
      <IconButton
        icon="select-all"
        label="Select all"
        disabled={!canSelect}
        onPress={() => dispatch(entriesToggled(targets().unselected))}
      />
      <IconButton
        icon="delete-outline"
        label={selecting ? 'Delete selected' : 'Clear tape'}
        disabled={!canDelete}
        onPress={() => (selecting ? remove : clear)(targets().toDelete)}
      />
      <IconButton
        icon="share-variant-outline"
        label="Share as image"
        disabled={!canShare || !!sharing}
        onPress={() =>
          setSharing({ entries: targets().toShare, withSubtotal: selecting })
        }
      />
      {sharing && <Receipt {...sharing} onDone={() => setSharing(null)} />}
    </>
  );
}

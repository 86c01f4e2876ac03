import { useState } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { useAppDispatch, useFocusedSelector } from '../../../hooks/useStore';
import { selectListed, selectSelection } from '../../../store/tape/selectors';
import {
  entriesToggled,
  selectionCleared,
} from '../../../store/tape/viewSlice';
import { useTapeActions } from '../useTapeActions';
import { Receipt, type ReceiptContent } from './Receipt';

/** The app bar's buttons. Nothing that a search hides is ever deleted. */
export function TapeActions() {
  const dispatch = useAppDispatch();
  const { remove, clear } = useTapeActions();
  const listed = useFocusedSelector(selectListed);
  const selection = useFocusedSelector(selectSelection);
  const [sharing, setSharing] = useState<ReceiptContent | null>(null);
  const selecting = selection.length > 0;
  const toShare = selecting ? selection : listed;
  const toDelete = toShare.filter(entry => listed.includes(entry));
  const unselected = listed.filter(entry => !selection.includes(entry));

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
        disabled={unselected.length === 0}
        onPress={() => dispatch(entriesToggled(unselected))}
      />
      <IconButton
        icon="delete-outline"
        label={selecting ? 'Delete selected' : 'Clear tape'}
        disabled={toDelete.length === 0}
        onPress={() => (selecting ? remove : clear)(toDelete)}
      />
      <IconButton
        icon="share-variant-outline"
        label="Share as image"
        disabled={toShare.length === 0 || !!sharing}
        onPress={() =>
          setSharing({ entries: toShare, withSubtotal: selecting })
        }
      />
      {sharing && <Receipt {...sharing} onDone={() => setSharing(null)} />}
    </>
  );
}

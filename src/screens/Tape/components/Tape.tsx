import { useState } from 'react';
import { View } from 'react-native';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { TextPrompt } from '../../../components/overlays/TextPrompt';
import {
  describeEntry,
  MAX_NOTE,
  type TapeEntry,
} from '../../../core/tape/tape';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectSelection, selectTape } from '../../../store/tape/selectors';
import { noteWritten } from '../../../store/tape/slice';
import { useStyles } from '../styles/Tape.styles';
import { CorrectionPad } from './CorrectionPad';
import { EntryList } from './EntryList';
import { EntryMenu } from './EntryMenu';
import { SelectionBar } from './SelectionBar';
import { TapeActions } from './TapeActions';
import { TapeSearch } from './TapeSearch';

/** The tape: a screen of its own, or a pane beside a tablet's keypad. */
export function Tape({ besideKeypad }: { besideKeypad?: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isEmpty = useFocusedSelector(state => selectTape(state).length === 0);
  const selection = useFocusedSelector(selectSelection);
  const correcting = useAppSelector(state => !!state.tapeView.correction);
  const [inMenu, setInMenu] = useState<TapeEntry | null>(null);
  const [noting, setNoting] = useState<TapeEntry | null>(null);

  return (
    <ScreenFrame
      title="Tape"
      pane={besideKeypad}
      actions={!isEmpty && <TapeActions />}
      dock={correcting && <CorrectionPad />}
      footer={
        selection.length > 0 &&
        !correcting && <SelectionBar selection={selection} />
      }
    >
      {!isEmpty && !correcting && (
        <View style={styles.search}>
          <TapeSearch />
        </View>
      )}
      <EntryList onNote={setNoting} onMenu={setInMenu} />
      {inMenu && (
        <EntryMenu
          entry={inMenu}
          onNote={setNoting}
          onClose={() => setInMenu(null)}
        />
      )}
      {noting && (
        <TextPrompt
          title={noting.note ? 'Edit note' : 'Add note'}
          subject={describeEntry(noting, numberStyle)}
          label="Note"
          initial={noting.note ?? ''}
          limit={MAX_NOTE}
          onSave={note => dispatch(noteWritten({ id: noting.id, note }))}
          onClose={() => setNoting(null)}
        />
      )}
    </ScreenFrame>
  );
}

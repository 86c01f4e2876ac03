import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { Input } from '../../core/keypad/keys';
import { MAX_LINES } from '../../core/replay/model';
import { fromTape } from '../../core/replay/templates';
import type { TapeEntry } from '../../core/tape/tape';
import { counted } from '../../core/text';
import { useConfirm } from '../../hooks/useConfirm';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch } from '../../hooks/useStore';
import { sendToKeypad } from '../../store/calculator/actions';
import type { State } from '../../store/state';
import { selectTape } from '../../store/tape/selectors';
import { entriesDeleted, entriesRestored } from '../../store/tape/slice';
import { toastShown } from '../../store/ui/slice';

export function useTapeActions() {
  const dispatch = useAppDispatch();
  const store = useStore<State>();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { openNew } = useOpenReplay();

  function remove(entries: TapeEntry[]) {
    dispatch(entriesDeleted(entries));
    dispatch(
      toastShown(
        `Deleted ${counted(entries.length, 'calculation')}`,
        entriesRestored(entries),
      ),
    );
  }

  return {
    remove,
    async clear(entries: TapeEntry[]) {
      const kept = selectTape(store.getState()).length - entries.length;
      const message = `This deletes ${counted(
        entries.length,
        'calculation',
      )}, with any notes.${
        kept > 0 ? ` It keeps the ${kept} that the search hides.` : ''
      }`;
      if (
        await confirm({
          title: 'Clear the tape?',
          message,
          yes: 'Clear',
          destructive: true,
        })
      ) {
        remove(entries);
      }
    },
    reuse(input: Input) {
      dispatch(sendToKeypad(input));
      navigation.navigate('Tabs', { screen: 'Calculator' });
    },
    async replay(entries: TapeEntry[]): Promise<boolean> {
      if (entries.length < MAX_LINES) {
        return !!(await openNew(fromTape(entries)));
      }
      dispatch(
        toastShown(
          `A Replay holds ${MAX_LINES - 1} calculations and their total`,
        ),
      );
      return false;
    },
  };
}

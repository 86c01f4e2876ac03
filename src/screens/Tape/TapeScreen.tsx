import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Blank } from '../../components/Blank';
import { IconButton } from '../../components/Buttons';
import { SearchField } from '../../components/Field';
import { Frame } from '../../components/Frame';
import { GroupedList, type ListHandle } from '../../components/GroupedList';
import { TextPrompt } from '../../components/TextPrompt';
import { nameDay } from '../../core/calendar';
import {
  groupByDay,
  MAX_NOTE,
  searchTape,
  type TapeEntry,
} from '../../core/tape/tape';
import {
  useAppDispatch,
  useAppSelector,
  useFrontSelector,
} from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { numberStyle } from '../../services/region';
import { selectTape } from '../../store/selectors';
import { noteWritten } from '../../store/tapeSlice';
import { EntryMenu } from './components/EntryMenu';
import { Receipt } from './components/Receipt';
import { SelectionBar } from './components/SelectionBar';
import { TapeRow } from './components/TapeRow';
import { useStyles } from './styles/Tape.styles';
import { useTapeActions } from './useTapeActions';

const NO_ENTRIES = {
  icon: 'receipt-text-outline',
  title: 'No calculations yet.',
  advice: 'Each = on the calculator prints its formula here.',
} as const;

const NO_MATCH = {
  icon: 'magnify',
  title: 'Nothing matches.',
  advice: 'Search for part of a formula, a result or a note.',
} as const;

export function TapeScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { remove, clear } = useTapeActions();
  const today = useToday();
  const tape = useFrontSelector(selectTape);
  const launches = useAppSelector(state => state.ui.launches);
  const list = useRef<ListHandle>(null);
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState<string[]>([]);
  const [inMenu, setInMenu] = useState<TapeEntry | null>(null);
  const [noting, setNoting] = useState<TapeEntry | null>(null);
  const [sharing, setSharing] = useState<TapeEntry[] | null>(null);

  const found = useMemo(
    () => searchTape(tape, query, numberStyle),
    [tape, query],
  );
  const groups = useMemo(
    () =>
      groupByDay(found).map(({ day, entries }) => ({
        title: nameDay(day, today),
        rows: entries,
      })),
    [found, today],
  );
  const selection = tape.filter(entry => picked.includes(entry.id));
  const selecting = selection.length > 0;
  const toggle = useCallback(
    ({ id }: TapeEntry) =>
      setPicked(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  // The quick action promises the newest entries, with nothing filtered out.
  useEffect(() => {
    setQuery('');
    setPicked([]);
    list.current?.toTop();
  }, [launches]);

  const toShare = selecting ? selection : found;
  const actions = tape.length > 0 && (
    <>
      {selecting && (
        <IconButton
          icon="close"
          label="Clear selection"
          onPress={() => setPicked([])}
        />
      )}
      <IconButton
        icon="delete-outline"
        label={selecting ? 'Delete selected' : 'Clear tape'}
        onPress={() => (selecting ? remove(selection) : clear(tape))}
      />
      <IconButton
        icon="share-variant-outline"
        label="Share as image"
        disabled={toShare.length === 0 || !!sharing}
        onPress={() => setSharing(toShare)}
      />
    </>
  );

  return (
    <Frame
      title="Tape"
      actions={actions}
      footer={
        selecting && (
          <SelectionBar selection={selection} onDone={() => setPicked([])} />
        )
      }
    >
      {tape.length > 0 && (
        <View style={styles.search}>
          <SearchField
            label="Search formula, result or note"
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <GroupedList
        ref={list}
        groups={groups}
        footer={
          found.length > 0 ? undefined : (
            <Blank {...(tape.length > 0 ? NO_MATCH : NO_ENTRIES)} />
          )
        }
        idOf={entry => entry.id}
        renderRow={entry => (
          <TapeRow
            entry={entry}
            selected={picked.includes(entry.id)}
            onToggle={toggle}
            onNote={setNoting}
            onMenu={setInMenu}
          />
        )}
      />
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
          label="Note"
          initial={noting.note ?? ''}
          limit={MAX_NOTE}
          onSave={note => dispatch(noteWritten({ id: noting.id, note }))}
          onClose={() => setNoting(null)}
        />
      )}
      {sharing && <Receipt entries={sharing} onDone={() => setSharing(null)} />}
    </Frame>
  );
}

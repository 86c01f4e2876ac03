import { useCallback, useEffect, useMemo, useRef } from 'react';
import {
  GroupedList,
  type ListHandle,
} from '../../../components/layout/GroupedList';
import { EmptyMessage } from '../../../components/messages/EmptyMessage';
import { nameDay } from '../../../core/calendar';
import { groupByDay, type TapeEntry } from '../../../core/tape/tape';
import {
  useAppDispatch,
  useAppSelector,
  useFocusedSelector,
} from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { startCorrection } from '../../../store/tape/actions';
import { selectListed, selectTape } from '../../../store/tape/selectors';
import { entriesToggled } from '../../../store/tape/viewSlice';
import { DayHeading } from './DayHeading';
import { TapeRow } from './TapeRow';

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

interface Props {
  onNote(entry: TapeEntry): void;
  onMenu(entry: TapeEntry): void;
}

export function EntryList({ onNote, onMenu }: Props) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const list = useRef<ListHandle>(null);
  const isEmpty = useFocusedSelector(state => selectTape(state).length === 0);
  const listed = useFocusedSelector(selectListed);
  const filter = useFocusedSelector(state => state.tapeView.filter);
  const selected = useAppSelector(state => state.tapeView.selected);
  const correctingId = useAppSelector(state => state.tapeView.correction?.id);
  const groups = useMemo(
    () =>
      groupByDay(listed).map(({ day, entries }) => ({
        title: nameDay(day, today),
        rows: entries,
      })),
    [listed, today],
  );
  const correcting = correctingId !== undefined;
  const tap = useCallback(
    (entry: TapeEntry) => {
      if (correcting) {
        dispatch(startCorrection(entry));
      } else {
        dispatch(entriesToggled([entry]));
      }
    },
    [dispatch, correcting],
  );
  const roleOf = ({ id }: TapeEntry) =>
    id === correctingId ? 'this' : correcting ? 'other' : null;

  // Every new filter, even one like the last, starts at its newest entry.
  useEffect(() => list.current?.toTop(), [filter]);
  useEffect(() => list.current?.reveal(correctingId), [correctingId]);

  return (
    <GroupedList
      ref={list}
      groups={groups}
      idOf={entry => entry.id}
      footer={
        listed.length > 0 ? undefined : (
          <EmptyMessage {...(isEmpty ? NO_ENTRIES : NO_MATCH)} />
        )
      }
      renderTitle={(title, entries) => (
        <DayHeading title={title} entries={entries} />
      )}
      renderRow={entry => (
        <TapeRow
          entry={entry}
          selected={selected.includes(entry.id)}
          correcting={roleOf(entry)}
          onTap={tap}
          onNote={onNote}
          onMenu={onMenu}
        />
      )}
    />
  );
}

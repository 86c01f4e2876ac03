import { memo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Chip } from '../../../components/buttons/Chip';
import { ChipRow } from '../../../components/buttons/ChipRow';
import type { Replay } from '../../../core/library/replay';
import { nameOf } from '../../../core/merge/changes';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectNote } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
import { selectReplay } from '../../../store/replays/selectors';
import { PayerSheet } from '../people/PayerSheet';
import { PeopleSheet } from '../people/PeopleSheet';
import { CurrencySheet } from '../sheets/CurrencySheet';
import { NoteSheet } from '../sheets/NoteSheet';

const SHEETS = {
  currency: CurrencySheet,
  people: PeopleSheet,
  payer: PayerSheet,
  note: NoteSheet,
};

const factsOf = (replay?: Replay) => ({
  currency: replay?.currency?.code,
  people: replay?.people.length ?? 0,
  payer: replay && nameOf(replay, replay.paidBy),
  hasLinePayers: replay?.lines.some(line => line.paidBy),
  received: !!replay?.received,
});

/** What holds for the whole Replay: its currency, people and payer, and a reply's note. */
export const BillChips = memo(({ id }: { id: string }) => {
  const dispatch = useAppDispatch();
  const note = useAppSelector(state => selectNote(state, id));
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const show = (sheet: keyof typeof SHEETS) => () => {
    dispatch(editingEnded());
    setOpen(sheet);
  };
  const replay = useAppSelector(state => open && selectReplay(state, id));
  const { currency, people, payer, hasLinePayers, received } = useAppSelector(
    state => factsOf(selectReplay(state, id)),
    shallowEqual,
  );
  const noPayer = hasLinePayers ? 'Paid line by line' : 'Who paid?';
  const count = `${people} ${people === 1 ? 'person' : 'people'}`;
  const OpenSheet = open && SHEETS[open];
  return (
    <ChipRow>
      <Chip
        opens
        label={currency ?? 'Currency'}
        name={`Currency: ${currency ?? 'none'}`}
        onPress={show('currency')}
      />
      <Chip
        opens
        label={people > 0 ? count : 'Add people'}
        onPress={show('people')}
      />
      {people > 0 && (
        <Chip
          opens
          label={payer ? `Paid by ${payer}` : noPayer}
          name={payer && `Bill paid by ${payer}`}
          onPress={show('payer')}
        />
      )}
      {received && (
        <Chip
          opens
          label={note ? 'Your note' : 'Add a note'}
          onPress={show('note')}
        />
      )}
      {OpenSheet && replay && (
        <OpenSheet replay={replay} onClose={() => setOpen(null)} />
      )}
    </ChipRow>
  );
});

import { useState } from 'react';
import { Chip } from '../../../components/buttons/Chip';
import { ChipRow } from '../../../components/buttons/ChipRow';
import type { Replay } from '../../../core/library/replay';
import { nameOf } from '../../../core/merge/changes';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectNote } from '../../../store/editor/selectors';
import { editingEnded } from '../../../store/editor/slice';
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

/** What holds for the whole Replay: its currency, people and payer, and a reply's note. */
export function BillChips({ replay }: { replay: Replay }) {
  const dispatch = useAppDispatch();
  const note = useAppSelector(state => selectNote(state, replay.id));
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const show = (sheet: keyof typeof SHEETS) => () => {
    dispatch(editingEnded());
    setOpen(sheet);
  };
  const { currency, people, paidBy, received } = replay;
  const payer = nameOf(replay, paidBy);
  const noPayer = replay.lines.some(line => line.paidBy)
    ? 'Paid line by line'
    : 'Who paid?';
  const count = `${people.length} ${people.length === 1 ? 'person' : 'people'}`;
  const OpenSheet = open && SHEETS[open];
  return (
    <ChipRow>
      <Chip
        opens
        label={currency?.code ?? 'Currency'}
        name={`Currency: ${currency?.code ?? 'none'}`}
        onPress={show('currency')}
      />
      <Chip
        opens
        label={people.length > 0 ? count : 'Add people'}
        onPress={show('people')}
      />
      {people.length > 0 && (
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
      {OpenSheet && <OpenSheet replay={replay} onClose={() => setOpen(null)} />}
    </ChipRow>
  );
}

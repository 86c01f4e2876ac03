import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { newRecordId } from '../../core/ids';
import { newestFirst, TAPE_LENGTH, type TapeEntry } from '../../core/tape/tape';

type Tape = Record<string, TapeEntry>;

const withEntries = (tape: Tape, added: TapeEntry[]): Tape =>
  Object.fromEntries(
    newestFirst([...Object.values(tape), ...added])
      .slice(0, TAPE_LENGTH)
      .map(entry => [entry.id, entry]),
  );

const initialState: Tape = {};

export const tapeSlice = createSlice({
  name: 'tape',
  initialState,
  reducers: {
    calculationTaped: {
      prepare: (
        calculation: Pick<TapeEntry, 'expression' | 'result' | 'conversion'>,
      ) => ({
        payload: {
          id: newRecordId(),
          createdAt: new Date().toISOString(),
          note: null,
          ...calculation,
        },
      }),
      reducer(tape, { payload }: PayloadAction<Omit<TapeEntry, 'position'>>) {
        // Reading the draft would make a proxy of every entry.
        const entries = original(tape) ?? tape;
        const last = Math.max(
          0,
          ...Object.values(entries).map(entry => entry.position),
        );
        return withEntries(entries, [{ ...payload, position: last + 1 }]);
      },
    },
    entriesRestored: (tape, { payload }: PayloadAction<TapeEntry[]>) =>
      withEntries(tape, payload),
    entriesDeleted(tape, { payload }: PayloadAction<TapeEntry[]>) {
      payload.forEach(({ id }) => delete tape[id]);
    },
    entryCorrected(tape, { payload }: PayloadAction<TapeEntry>) {
      const entry = tape[payload.id];
      if (entry) {
        entry.expression = payload.expression;
        entry.result = payload.result;
      }
    },
    noteWritten(
      tape,
      { payload }: PayloadAction<{ id: string; note: string }>,
    ) {
      const entry = tape[payload.id];
      if (entry) {
        entry.note = payload.note.trim() || null;
      }
    },
  },
});

export const {
  calculationTaped,
  entriesRestored,
  entriesDeleted,
  entryCorrected,
  noteWritten,
} = tapeSlice.actions;

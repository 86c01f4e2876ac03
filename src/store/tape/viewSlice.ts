import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entry } from '../../core/keypad/entry';
import type { TapeEntry } from '../../core/tape/tape';
import { launched } from '../ui/slice';
import { calculationTaped, entriesDeleted } from './slice';

/** A tape entry whose formula is being corrected. */
interface Correction {
  id: string;
  entry: Entry;
  /** Whether a text field stands in for the keypad. */
  asText: boolean;
}

interface TapeView {
  filter: { query: string; onlySelected: boolean };
  selected: string[];
  correction: Correction | null;
}

const noFilter = () => ({ query: '', onlySelected: false });

const initialState: TapeView = {
  filter: noFilter(),
  selected: [],
  correction: null,
};

function select(view: TapeView, ids: string[]) {
  view.selected = ids;
  if (ids.length === 0) {
    view.filter.onlySelected = false;
  }
}

const without = (ids: string[], entries: TapeEntry[]) =>
  ids.filter(id => entries.every(entry => entry.id !== id));

/** How the tape is being looked at. None of it is stored. */
export const tapeViewSlice = createSlice({
  name: 'tapeView',
  initialState,
  reducers: {
    tapeSearched(view, { payload: query }: PayloadAction<string>) {
      view.filter = { query, onlySelected: false };
    },
    subtotalToggled(view) {
      view.filter = { query: '', onlySelected: !view.filter.onlySelected };
    },
    /** Selects them all, or unselects them if they all are. */
    entriesToggled(view, { payload }: PayloadAction<TapeEntry[]>) {
      const ids = payload.map(entry => entry.id);
      const others = without(view.selected, payload);
      const allSelected = ids.every(id => view.selected.includes(id));
      select(view, allSelected ? others : [...others, ...ids]);
    },
    selectionCleared: view => select(view, []),
    correctionChanged(view, { payload }: PayloadAction<Correction | null>) {
      view.correction = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(calculationTaped, view => {
        view.filter = noFilter();
      })
      .addCase(launched, view => {
        view.filter = noFilter();
        view.selected = [];
      })
      .addCase(entriesDeleted, (view, { payload }) => {
        select(view, without(view.selected, payload));
        if (payload.some(({ id }) => id === view.correction?.id)) {
          view.correction = null;
        }
      }),
});

export const {
  tapeSearched,
  subtotalToggled,
  entriesToggled,
  selectionCleared,
  correctionChanged,
} = tapeViewSlice.actions;

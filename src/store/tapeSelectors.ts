import { createSelector } from '@reduxjs/toolkit';
import { searchTape } from '../core/tape/search';
import { numberStyle } from '../services/region';
import { selectTape } from './selectors';
import type { State } from './state';

export const selectSelection = createSelector(
  [selectTape, (state: State) => state.tapeView.selected],
  (tape, ids) => tape.filter(entry => ids.includes(entry.id)),
);

const selectFound = createSelector(
  [selectTape, (state: State) => state.tapeView.filter.query],
  (tape, query) => searchTape(tape, query, numberStyle),
);

/** The entries that the list shows. */
export const selectListed = (state: State) =>
  state.tapeView.filter.onlySelected
    ? selectSelection(state)
    : selectFound(state);

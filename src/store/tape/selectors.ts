import { createSelector } from '@reduxjs/toolkit';
import { searchTape } from '../../core/tape/search';
import { newestFirst, TAPE_LENGTH } from '../../core/tape/tape';
import { numberStyle } from '../../services/device/region';
import type { State } from '../state';

export const selectTape = createSelector([(state: State) => state.tape], tape =>
  newestFirst(Object.values(tape)).slice(0, TAPE_LENGTH),
);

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

/** What the app bar's buttons act on. Nothing that a search hides is ever deleted. */
export const selectTargets = createSelector(
  [selectListed, selectSelection],
  (listed, selection) => {
    const toShare = selection.length > 0 ? selection : listed;
    return {
      selection,
      toShare,
      toDelete: toShare.filter(entry => listed.includes(entry)),
      unselected: listed.filter(entry => !selection.includes(entry)),
    };
  },
);

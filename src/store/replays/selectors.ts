import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { unsavedDrafts } from '../../core/library/drafts';
import { mergeInputOf } from '../../core/library/incoming';
import { workingCopy } from '../../core/library/library';
import { latestFirst, type Replay } from '../../core/library/replay';
import { draftRepository, replayRepository } from '../../repositories/replays';
import type { State } from '../state';

export const selectReplay = (state: State, id: string): Replay | undefined =>
  workingCopy(state.replays, id);

export const selectSaved = createSelector(
  [(state: State) => state.replays.saved],
  saved => Object.values(saved).sort(latestFirst),
);

export const selectUnsaved = createSelector(
  [(state: State) => state.replays],
  library => unsavedDrafts(library).map(({ replay }) => replay),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export const selectMergeInput = createSelector(
  [(state: State) => state.replays, (_: State, id: string) => id],
  mergeInputOf,
);

export function selectSaveStatus({ replays, ui }: State, id: string) {
  if (
    [replayRepository, draftRepository].some(({ keyOf }) =>
      ui.unwritten.includes(keyOf(id)),
    )
  ) {
    return 'notStored';
  }
  if (!replays.saved[id]) {
    return 'unsaved';
  }
  return replays.drafts[id] ? 'edited' : 'saved';
}

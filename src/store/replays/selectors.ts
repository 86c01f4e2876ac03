import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { MergeInput } from '../../core/merge/sides';
import {
  FREE_REPLAYS,
  newReplay,
  type Draft,
  type Replay,
} from '../../core/replay/model';
import { selectIsPro } from '../purchases/selectors';
import type { State } from '../state';
import { snapshotId, workingCopy } from './slice';

const latestFirst = (a: Replay, b: Replay) =>
  a.updatedAt < b.updatedAt ? 1 : -1;

export const selectReplay = (state: State, id: string): Replay | undefined =>
  workingCopy(state.replays, id);

export const selectSaved = createSelector(
  [(state: State) => state.replays.saved],
  saved => Object.values(saved).sort(latestFirst),
);

/** Drafts that have no saved record: one's own, and the received one. */
const selectLooseDrafts = createSelector(
  [
    (state: State) => state.replays.drafts,
    (state: State) => state.replays.saved,
  ],
  (drafts, saved): Draft[] =>
    Object.values(drafts).filter(({ replay }) => !saved[replay.id]),
);

export const selectUnsavedIds = createSelector(
  [selectLooseDrafts],
  drafts => drafts.map(({ replay }) => replay.id),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** The drafts that must make way for this Replay: there is one of each origin. */
export const selectRivalDrafts = (state: State, replay: Replay): Draft[] =>
  selectReplay(state, replay.id)
    ? []
    : selectLooseDrafts(state).filter(
        draft => draft.replay.origin === replay.origin,
      );

export const selectCanSave = (state: State, id: string): boolean =>
  id in state.replays.saved ||
  selectIsPro(state) ||
  selectSaved(state).length < FREE_REPLAYS;

/** The Replay that a link's id names: one's own, else a saved received one. */
function findOriginal(
  replays: State['replays'],
  sourceId: string,
  revision: number,
) {
  const stored = workingCopy(replays, sourceId);
  if (stored) {
    return stored;
  }
  const [latest] = Object.values(replays.snapshots)
    .filter(snapshot => snapshot.replayId === sourceId)
    .sort((a, b) => b.revision - a.revision);
  if (latest) {
    return { ...newReplay(latest.sheet, sourceId), revision: latest.revision };
  }
  const [copy] = Object.values(replays.saved)
    .filter(
      saved =>
        saved.sourceId === sourceId &&
        (saved.received?.revision ?? 0) <= revision,
    )
    .sort(latestFirst);
  return copy && workingCopy(replays, copy.id);
}

/** For a received draft, the Replay on this device that APPLY would change. */
export const selectMergeInput = createSelector(
  [(state: State) => state.replays, (_: State, id: string) => id],
  (replays, id): MergeInput | null => {
    const incoming = replays.saved[id] ? undefined : replays.drafts[id]?.replay;
    if (!incoming?.received || incoming.sourceId === null) {
      return null;
    }
    const { received: link, sourceId } = incoming;
    const original = findOriginal(replays, sourceId, link.revision);
    const snapshot =
      replays.snapshots[snapshotId(sourceId, link.revision)]?.sheet ?? null;
    return original ? { link, incoming, original, snapshot } : null;
  },
);

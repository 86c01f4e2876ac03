import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import {
  sameContent,
  contentOf,
  type Draft,
  type Replay,
  type Content,
  type Snapshot,
} from '../../core/replay/model';

const KEPT_SNAPSHOTS = 50;
const UNDO_DEPTH = 100;

/** A state to go back to. Only APPLY changes the saved record as well. */
interface Step {
  working: Replay;
  saved?: Replay;
  /** Edits in a row under one name, such as typing a label, are one step. */
  run?: string;
}

interface Replays {
  saved: Record<string, Replay>;
  drafts: Record<string, Draft>;
  snapshots: Record<string, Snapshot>;
  history: Record<string, { undo: Step[]; redo: Step[] }>;
}

const initialState: Replays = {
  saved: {},
  drafts: {},
  snapshots: {},
  history: {},
};

export const snapshotId = (replayId: string, revision: number): string =>
  `${replayId}.${revision}`;

export const workingCopy = (state: Replays, id: string): Replay | undefined =>
  state.drafts[id]?.replay ?? state.saved[id];

function setWorking(state: Replays, replay: Replay) {
  const saved = state.saved[replay.id];
  if (saved && sameContent(saved, replay)) {
    delete state.drafts[replay.id];
  } else {
    state.drafts[replay.id] = { replay, changed: true };
  }
}

function remember(state: Replays, step: Step) {
  const { undo = [], redo = [] } = state.history[step.working.id] ?? {};
  const continues =
    step.run && redo.length === 0 && undo[undo.length - 1]?.run === step.run;
  if (!continues) {
    state.history[step.working.id] = {
      undo: [...undo.slice(1 - UNDO_DEPTH), step],
      redo: [],
    };
  }
}

const stamped = <T>(payload: T) => ({
  payload,
  meta: new Date().toISOString(),
});
type Stamped<T> = PayloadAction<T, string, string>;

export const replaysSlice = createSlice({
  name: 'replays',
  initialState,
  reducers: {
    draftOpened(state, { payload }: PayloadAction<Draft>) {
      state.drafts[payload.replay.id] = payload;
    },
    draftDiscarded(state, { payload: id }: PayloadAction<string>) {
      delete state.drafts[id];
      delete state.history[id];
    },
    contentEdited(
      state,
      {
        payload,
      }: PayloadAction<{ id: string; change: Partial<Content>; run?: string }>,
    ) {
      const working = workingCopy(current(state), payload.id);
      const edited = working && { ...working, ...payload.change };
      if (edited && !sameContent(working, edited)) {
        remember(state, { working, run: payload.run });
        setWorking(state, edited);
      }
    },
    travelled(
      state,
      { payload }: PayloadAction<{ id: string; way: 'undo' | 'redo' }>,
    ) {
      const { id, way } = payload;
      const working = workingCopy(state, id);
      const history = state.history[id];
      const step = history?.[way].pop();
      if (!working || !history || !step) {
        return;
      }
      const saved = step.saved && state.saved[id];
      history[way === 'undo' ? 'redo' : 'undo'].push({ working, saved });
      // Links with the latest revision are out, so the count never goes back.
      const { revision } = working;
      if (step.saved) {
        state.saved[id] = { ...step.saved, revision };
      }
      setWorking(state, { ...step.working, revision });
    },
    draftSaved: {
      prepare: stamped<string>,
      reducer(state, { payload: id, meta: updatedAt }: Stamped<string>) {
        const draft = state.drafts[id];
        if (draft) {
          state.saved[id] = { ...draft.replay, updatedAt };
          delete state.drafts[id];
        }
      },
    },
    replyApplied: {
      prepare: stamped<{ before: Replay; after: Replay }>,
      reducer(state, action: Stamped<{ before: Replay; after: Replay }>) {
        const { before, after } = action.payload;
        const saved = state.saved[after.id];
        remember(state, { working: before, saved });
        if (saved) {
          state.saved[after.id] = { ...after, updatedAt: action.meta };
        }
        setWorking(state, after);
      },
    },
    replayRenamed(
      state,
      { payload }: PayloadAction<{ id: string; name: string }>,
    ) {
      const { id, name } = payload;
      const working = workingCopy(current(state), id);
      const saved = current(state).saved[id];
      if (working) {
        remember(state, { working, saved });
        if (saved) {
          state.saved[id] = { ...saved, name };
        }
        setWorking(state, { ...working, name });
      }
    },
    replayDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state.saved[id];
      delete state.drafts[id];
      delete state.history[id];
      for (const [key, snapshot] of Object.entries(state.snapshots)) {
        if (snapshot.replayId === id) {
          delete state.snapshots[key];
        }
      }
    },
    /** Mints the next revision, unless the latest one is being shared again. */
    revisionShared(state, { payload: id }: PayloadAction<string>) {
      const working = workingCopy(state, id);
      if (!working || working.received) {
        return;
      }
      const latest = state.snapshots[snapshotId(id, working.revision)];
      const unchanged = latest && sameContent(latest.sheet, working);
      const revision = working.revision + (unchanged ? 0 : 1);
      for (const copy of [state.saved[id], state.drafts[id]?.replay]) {
        if (copy) {
          copy.revision = revision;
        }
      }
      const key = snapshotId(id, revision);
      const others = Object.entries(state.snapshots)
        .filter(([other]) => other !== key)
        .sort(([, a], [, b]) => b.position - a.position);
      others
        .slice(KEPT_SNAPSHOTS - 1)
        .forEach(([old]) => delete state.snapshots[old]);
      const position = (others[0]?.[1].position ?? 0) + 1;
      state.snapshots[key] = {
        replayId: id,
        revision,
        position,
        sheet: contentOf(working),
      };
    },
  },
});

export const {
  draftOpened,
  draftDiscarded,
  contentEdited,
  travelled,
  draftSaved,
  replyApplied,
  replayRenamed,
  replayDeleted,
  revisionShared,
} = replaysSlice.actions;

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  discardDraft,
  editDraft,
  openDraft,
  protectDraft,
} from '../../core/library/drafts';
import { emptyLibrary, type Library } from '../../core/library/library';
import {
  applyMerge,
  deleteReplay,
  rename,
  save,
} from '../../core/library/saving';
import { redo, undo } from '../../core/library/undo';
import { share } from '../../core/library/versions';

/** Makes a rule of the core into a reducer, with the time of its action. */
const reducerOf = <Payload>(
  rule: (library: Library, payload: Payload, time: string) => Library,
) => ({
  prepare: (payload: Payload) => ({ payload, meta: new Date().toISOString() }),
  reducer: (
    state: Library,
    { payload, meta }: PayloadAction<Payload, string, string>,
  ) => rule(original(state) ?? state, payload, meta),
});

export const replaysSlice = createSlice({
  name: 'replays',
  initialState: emptyLibrary,
  reducers: {
    draftOpened: reducerOf(openDraft),
    draftDiscarded: reducerOf(discardDraft),
    contentEdited: reducerOf(editDraft),
    undone: reducerOf(undo),
    redone: reducerOf(redo),
    draftSaved: reducerOf(save),
    saveRefused: reducerOf(protectDraft),
    replyApplied: reducerOf(applyMerge),
    replayRenamed: reducerOf(rename),
    replayDeleted: reducerOf(deleteReplay),
    replayShared: reducerOf(share),
    /** For a rule that also has something to report, and so runs in a thunk. */
    libraryChanged: reducerOf((_, library: Library) => library),
  },
});

export const {
  draftOpened,
  draftDiscarded,
  contentEdited,
  undone,
  redone,
  draftSaved,
  saveRefused,
  replyApplied,
  replayRenamed,
  replayDeleted,
  replayShared,
  libraryChanged,
} = replaysSlice.actions;

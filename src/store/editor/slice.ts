import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entry } from '../../core/keypad/entry';

/** The Replay line whose formula is being written. */
export interface EditedLine {
  replayId: string;
  lineId: string;
  /** As typed. The draft holds its finished part, so any way of leaving finishes it. */
  entry: Entry;
  /** Names this spell of editing, which is one step for undo. */
  run: string;
  /** Whether a text field stands in for the keypad. */
  asText: boolean;
}

const initialState: { edited: EditedLine | null } = { edited: null };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    lineEditChanged: (_, { payload }: PayloadAction<EditedLine>) => ({
      edited: payload,
    }),
    editingEnded: () => initialState,
  },
});

export const { lineEditChanged, editingEnded } = editorSlice.actions;

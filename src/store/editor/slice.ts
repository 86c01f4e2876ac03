import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entry } from '../../core/keypad/entry';

/** The Replay line whose formula is being written. */
export interface EditedLine {
  replayId: string;
  lineId: string;
  /** The caret. Its formula is behind the line's after an undo. */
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
    lineTaken: (_, { payload }: PayloadAction<EditedLine | null>) => ({
      edited: payload,
    }),
  },
});

export const { lineTaken } = editorSlice.actions;

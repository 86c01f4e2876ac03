import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AddedLine } from '../../core/editing/newLines';
import type { Entry } from '../../core/keypad/entry';
import type { Note } from '../../core/link/link';

/** The Replay line that is in the dock. */
export interface EditedLine {
  replayId: string;
  lineId: string;
  /** As typed. The draft holds its finished part, so any way of leaving finishes it. */
  entry: Entry;
  /** Names this spell of editing, which is one step for undo. */
  run: string;
  /** What takes the typing: the label, the keypad, or a text field that stands in for it. */
  input: 'label' | 'keypad' | 'text';
  /** Set if the line is new. Left untouched, it never reaches the draft. */
  added: AddedLine | null;
}

interface EditorState {
  edited: EditedLine | null;
  /** What goes with a Replay's next SEND BACK, by its id. */
  notes: Record<string, Note>;
}

const initialState: EditorState = { edited: null, notes: {} };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    lineEditChanged(editor, { payload }: PayloadAction<EditedLine>) {
      editor.edited = payload;
    },
    inputChosen({ edited }, { payload }: PayloadAction<EditedLine['input']>) {
      if (edited) {
        edited.input = payload;
      }
    },
    editingEnded(editor) {
      editor.edited = null;
    },
    noteChanged(
      { notes },
      { payload }: PayloadAction<{ id: string; note: Note | null }>,
    ) {
      if (payload.note) {
        notes[payload.id] = payload.note;
      } else {
        delete notes[payload.id];
      }
    },
  },
});

export const { lineEditChanged, inputChosen, editingEnded, noteChanged } =
  editorSlice.actions;

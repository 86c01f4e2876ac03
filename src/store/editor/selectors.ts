import { createSelector } from '@reduxjs/toolkit';
import { waitsForOperand } from '../../core/editing/lineEntry';
import { withAdded } from '../../core/editing/newLines';
import { complete } from '../../core/formula/structure';
import { entryOf } from '../../core/keypad/entry';
import { workingCopy } from '../../core/library/library';
import { itemIndex } from '../../core/replay/sums';
import { selectReplay, selectSaved } from '../replays/selectors';
import type { State } from '../state';
import type { EditedLine } from './slice';

export const selectAddedLine = ({ editor: { edited } }: State, id: string) =>
  edited?.replayId === id ? edited.added : null;

/** A Replay as the editor shows it: with the new line that is still untouched. */
export const selectShownReplay = createSelector(
  [selectReplay, selectAddedLine],
  (replay, added) => replay && withAdded(replay, added),
);

export const selectItemIndex = createSelector([selectShownReplay], replay =>
  replay ? itemIndex(replay) : 0,
);

/** The line in the dock, with its place and its Replay. */
export const selectDockLine = createSelector(
  [
    (state: State) =>
      state.editor.edited &&
      selectShownReplay(state, state.editor.edited.replayId),
    (state: State) => state.editor.edited?.lineId,
  ],
  (replay, lineId) => {
    const line = replay?.lines.find(({ id }) => id === lineId);
    return replay && line
      ? { replay, line, index: replay.lines.indexOf(line) }
      : null;
  },
);

const editedFormula = (state: State) => selectDockLine(state)?.line.formula;

export const selectEditedLine = createSelector(
  [(state: State) => state.editor.edited, editedFormula],
  (edited, formula): EditedLine | null => {
    if (!edited || formula === undefined) {
      return null;
    }
    // An undo changes the line from outside.
    const typed = edited.entry.formula;
    return formula === typed || formula === complete(typed)
      ? edited
      : { ...edited, entry: entryOf(formula) };
  },
);

/** Whether a tap on another line inserts its reference. */
export const selectWaitsForLine = createSelector(
  [selectEditedLine],
  edited => edited?.input === 'keypad' && waitsForOperand(edited.entry),
);

export const selectNote = (state: State, id: string) =>
  state.editor.notes[id] ?? null;

/** The notes of the Replays that are still here. The others are not stored. */
export const selectLastingNotes = createSelector(
  [(state: State) => state.editor.notes, (state: State) => state.replays],
  (notes, library) =>
    Object.fromEntries(
      Object.entries(notes).filter(([id]) => workingCopy(library, id)),
    ),
);

/** Every Replay on this device: drafts, then the saved ones from the latest. */
export const selectAllReplays = createSelector(
  [(state: State) => state.replays.drafts, selectSaved],
  (drafts, saved) => [
    ...Object.values(drafts).map(({ replay }) => replay),
    ...saved,
  ],
);

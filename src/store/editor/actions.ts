import { createSelector } from '@reduxjs/toolkit';
import { complete } from '../../core/formula/structure';
import { newRecordId } from '../../core/ids';
import { edit } from '../../core/keypad/edit';
import { entryOf, entryToEdit, type Entry } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import { MAX_LINES } from '../../core/link/payload';
import { appendSum, changeLine, insertLine } from '../../core/replay/lines';
import { newLine, type Line } from '../../core/replay/model';
import { selectReplay } from '../replays/selectors';
import { contentEdited, travelled } from '../replays/slice';
import type { State, Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { lineTaken, type EditedLine } from './slice';

const editedFormula = (state: State) => {
  const { edited } = state.editor;
  const lines = edited && selectReplay(state, edited.replayId)?.lines;
  return lines?.find(line => line.id === edited?.lineId)?.formula;
};

export const selectEditedLine = createSelector(
  [(state: State) => state.editor.edited, editedFormula],
  (edited, formula): EditedLine | null => {
    if (!edited || formula === undefined) {
      return null;
    }
    return formula === edited.entry.formula
      ? edited
      : { ...edited, entry: entryOf(formula) };
  },
);

export const editLines =
  (
    id: string,
    change: (lines: Line[]) => Line[],
    run?: string,
  ): Thunk<Line[] | null> =>
  (dispatch, getState) => {
    const lines = change(selectReplay(getState(), id)?.lines ?? []);
    if (lines.length > MAX_LINES) {
      dispatch(toastShown(`A Replay holds ${MAX_LINES} lines`));
      return null;
    }
    dispatch(contentEdited({ id, change: { lines }, run }));
    return lines;
  };

export const writeFormula =
  (entry: Entry, asText: boolean): Thunk =>
  (dispatch, getState) => {
    const edited = selectEditedLine(getState());
    if (edited) {
      const { replayId, lineId } = edited;
      const { formula } = entry;
      // Clearing is a step of its own, so that undo brings back what it removed.
      const run = formula ? edited.run : undefined;
      dispatch(
        editLines(
          replayId,
          lines => changeLine(lines, lineId, { formula }),
          run,
        ),
      );
      dispatch(lineTaken({ ...edited, entry, asText }));
    }
  };

/** Ends the editing as = would: no trailing operator, and brackets closed. */
export const finishEditing = (): Thunk => (dispatch, getState) => {
  const edited = selectEditedLine(getState());
  if (edited) {
    dispatch(writeFormula(entryOf(complete(edited.entry.formula)), false));
  }
  dispatch(lineTaken(null));
};

export const startEditing =
  (replayId: string, { id, formula }: Line): Thunk =>
  dispatch => {
    dispatch(finishEditing());
    dispatch(
      lineTaken({
        replayId,
        lineId: id,
        entry: entryToEdit(formula),
        run: newRecordId(),
        asText: false,
      }),
    );
  };

export const pressFormulaKey =
  (input: Input): Thunk =>
  (dispatch, getState) => {
    const edited = selectEditedLine(getState());
    if (!edited || input === '=') {
      dispatch(finishEditing());
    } else if (input === 'undo') {
      dispatch(travelled({ id: edited.replayId, way: 'undo' }));
    } else {
      const entry = edit(edited.entry, input);
      dispatch(writeFormula(entry, false));
      if (entry.problem === 'full') {
        dispatch(toastShown(FORMULA_FULL));
      }
    }
  };

/** Without an index the line goes last. */
export const addLine =
  (id: string, index = MAX_LINES): Thunk =>
  dispatch => {
    const line = newLine();
    dispatch(finishEditing());
    if (dispatch(editLines(id, lines => insertLine(lines, index, line)))) {
      dispatch(startEditing(id, line));
    }
  };

export const addSumLine =
  (id: string): Thunk =>
  dispatch => {
    dispatch(finishEditing());
    dispatch(editLines(id, appendSum));
  };

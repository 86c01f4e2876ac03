import { createSelector } from '@reduxjs/toolkit';
import { newRecordId } from '../core/ids';
import { edit } from '../core/keypad/edit';
import { entryOf, entryToEdit, type Entry } from '../core/keypad/entry';
import type { Input } from '../core/keypad/keys';
import { FORMULA_FULL } from '../core/keypad/preview';
import { complete } from '../core/keypad/structure';
import { MAX_LINES } from '../core/link/payload';
import { appendSum, changeLine, insertLine } from '../core/replay/lines';
import { newLine, type Line } from '../core/replay/model';
import { lineTaken, type LineInHand } from './editorSlice';
import { selectReplay } from './replaySelectors';
import { sheetEdited, travelled } from './replaysSlice';
import type { State, Thunk } from './state';
import { toasted } from './uiSlice';

const formulaInHand = (state: State) => {
  const { inHand } = state.editor;
  const lines = inHand && selectReplay(state, inHand.replayId)?.lines;
  return lines?.find(line => line.id === inHand?.lineId)?.formula;
};

export const selectInHand = createSelector(
  [(state: State) => state.editor.inHand, formulaInHand],
  (inHand, formula): LineInHand | null => {
    if (!inHand || formula === undefined) {
      return null;
    }
    return formula === inHand.entry.formula
      ? inHand
      : { ...inHand, entry: entryOf(formula) };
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
      dispatch(toasted(`A Replay holds ${MAX_LINES} lines`));
      return null;
    }
    dispatch(sheetEdited({ id, change: { lines }, run }));
    return lines;
  };

export const writeFormula =
  (entry: Entry, asText: boolean): Thunk =>
  (dispatch, getState) => {
    const inHand = selectInHand(getState());
    if (inHand) {
      const { replayId, lineId } = inHand;
      const { formula } = entry;
      // Clearing is a step of its own, so that undo brings back what it removed.
      const run = formula ? inHand.run : undefined;
      dispatch(
        editLines(
          replayId,
          lines => changeLine(lines, lineId, { formula }),
          run,
        ),
      );
      dispatch(lineTaken({ ...inHand, entry, asText }));
    }
  };

/** Ends the editing as = would: no trailing operator, and brackets closed. */
export const putLineDown = (): Thunk => (dispatch, getState) => {
  const inHand = selectInHand(getState());
  if (inHand) {
    dispatch(writeFormula(entryOf(complete(inHand.entry.formula)), false));
  }
  dispatch(lineTaken(null));
};

export const takeLine =
  (replayId: string, { id, formula }: Line): Thunk =>
  dispatch => {
    dispatch(putLineDown());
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
    const inHand = selectInHand(getState());
    if (!inHand || input === '=') {
      dispatch(putLineDown());
    } else if (input === 'undo') {
      dispatch(travelled({ id: inHand.replayId, way: 'undo' }));
    } else {
      const entry = edit(inHand.entry, input);
      dispatch(writeFormula(entry, false));
      if (entry.problem === 'full') {
        dispatch(toasted(FORMULA_FULL));
      }
    }
  };

/** Without an index the line goes last. */
export const addLine =
  (id: string, index = MAX_LINES): Thunk =>
  dispatch => {
    const line = newLine();
    dispatch(putLineDown());
    if (dispatch(editLines(id, lines => insertLine(lines, index, line)))) {
      dispatch(takeLine(id, line));
    }
  };

export const addSumLine =
  (id: string): Thunk =>
  dispatch => {
    dispatch(putLineDown());
    dispatch(editLines(id, appendSum));
  };

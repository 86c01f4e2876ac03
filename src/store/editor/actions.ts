import { complete } from '../../core/formula/structure';
import { newRecordId } from '../../core/ids';
import { edit } from '../../core/keypad/edit';
import { entryToEdit, type Entry } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import { appendSum, changeLine, insertLine } from '../../core/replay/lines';
import { MAX_LINES, newLine, type Line } from '../../core/replay/model';
import { selectReplay } from '../replays/selectors';
import { contentEdited, undone } from '../replays/slice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { selectEditedLine } from './selectors';
import { editingEnded, lineEditChanged } from './slice';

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
      const formula = complete(entry.formula);
      // Clearing is a step of its own, so that undo brings back what it removed.
      const run = formula ? edited.run : undefined;
      dispatch(
        editLines(
          replayId,
          lines => changeLine(lines, lineId, { formula }),
          run,
        ),
      );
      dispatch(lineEditChanged({ ...edited, entry, asText }));
    }
  };

export const startEditing =
  (replayId: string, { id, formula }: Line): Thunk =>
  dispatch => {
    dispatch(
      lineEditChanged({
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
      dispatch(editingEnded());
    } else if (input === 'undo') {
      dispatch(undone(edited.replayId));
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
    dispatch(editingEnded());
    if (dispatch(editLines(id, lines => insertLine(lines, index, line)))) {
      dispatch(startEditing(id, line));
    }
  };

export const addSumLine =
  (id: string): Thunk =>
  dispatch => {
    dispatch(editingEnded());
    dispatch(editLines(id, appendSum));
  };

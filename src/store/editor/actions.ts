import { complete } from '../../core/formula/structure';
import { newRecordId } from '../../core/ids';
import { edit } from '../../core/keypad/edit';
import { entryToEdit, type Entry } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import {
  addSum,
  insertLine,
  newItem,
  setFormula,
} from '../../core/replay/lines';
import {
  contentOf,
  MAX_LINES,
  type Content,
  type Line,
} from '../../core/replay/model';
import { selectReplay } from '../replays/selectors';
import { contentEdited, undone } from '../replays/slice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { selectEditedLine } from './selectors';
import { editingEnded, lineEditChanged } from './slice';

/** Edits in a row under one `run` are one step for undo. False if a limit refuses the edit. */
export const editContent =
  (
    id: string,
    change: (content: Content) => Content,
    run?: string,
  ): Thunk<boolean> =>
  (dispatch, getState) => {
    const replay = selectReplay(getState(), id);
    const content = replay && change(contentOf(replay));
    const fits = !!content && content.lines.length <= MAX_LINES;
    dispatch(
      fits
        ? contentEdited({ id, change: content, run })
        : toastShown(`A Replay holds ${MAX_LINES} lines`),
    );
    return fits;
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
        editContent(
          replayId,
          content => setFormula(content, lineId, formula),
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

/** Without an index the line goes above the totals. */
export const addLine =
  (id: string, index?: number): Thunk =>
  (dispatch, getState) => {
    const replay = selectReplay(getState(), id);
    const line = replay && newItem(replay);
    if (
      line &&
      dispatch(editContent(id, content => insertLine(content, line, index)))
    ) {
      dispatch(startEditing(id, line));
    }
  };

export const addSumLine =
  (id: string): Thunk =>
  dispatch => {
    dispatch(editingEnded());
    dispatch(editContent(id, addSum));
  };

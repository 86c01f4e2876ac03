import { createSelector } from '@reduxjs/toolkit';
import { complete } from '../../core/formula/structure';
import { entryOf } from '../../core/keypad/entry';
import { presentLines, type ShownLine } from '../../core/replay/present';
import { numberStyle } from '../../services/device/region';
import { selectReplay } from '../replays/selectors';
import type { State } from '../state';
import type { EditedLine } from './slice';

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
    // An undo changes the line from outside.
    const typed = edited.entry.formula;
    return formula === typed || formula === complete(typed)
      ? edited
      : { ...edited, entry: entryOf(formula) };
  },
);

export function selectShownLines(
  state: State,
  id: string,
): ShownLine[] | undefined {
  const replay = selectReplay(state, id);
  return replay && presentLines(replay, numberStyle);
}

import {
  editLineEntry,
  lineEntry,
  renumbered,
} from '../../core/editing/lineEntry';
import {
  addedLine,
  blankItem,
  isBlank,
  lineAfter,
  nextAddsLine,
  withoutUntouched,
  type AddedLine,
} from '../../core/editing/newLines';
import { complete } from '../../core/formula/structure';
import { newRecordId } from '../../core/ids';
import { entryOf, type Entry } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import { byId } from '../../core/replay/binding';
import { changeLine, setFormula } from '../../core/replay/lines';
import {
  contentOf,
  MAX_LABEL,
  MAX_LINES,
  sameContent,
  type Content,
  type Line,
} from '../../core/replay/model';
import { itemIndex } from '../../core/replay/sums';
import { clip, oneLine } from '../../core/text';
import { selectReplay } from '../replays/selectors';
import { contentEdited, undone } from '../replays/slice';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import {
  selectAddedLine,
  selectDockLine,
  selectEditedLine,
  selectShownReplay,
  selectWaitsForLine,
} from './selectors';
import { editingEnded, inputChosen, lineEditChanged } from './slice';

const REPLAY_FULL = `A Replay holds ${MAX_LINES} lines`;

/** Edits in a row under one `run` are one step for undo. False if a limit refuses the edit. */
export const editContent =
  (
    id: string,
    change: (content: Content) => Content,
    run?: string,
  ): Thunk<boolean> =>
  (dispatch, getState) => {
    const shown = selectShownReplay(getState(), id);
    if (!shown) {
      return false;
    }
    const changed = change(contentOf(shown));
    const content = withoutUntouched(changed, selectAddedLine(getState(), id));
    const fits = content.lines.length <= MAX_LINES;
    if (!fits) {
      dispatch(toastShown(REPLAY_FULL));
    } else if (!sameContent(changed, shown)) {
      dispatch(contentEdited({ id, change: content, run }));
    }
    return fits;
  };

export const editLine = (
  id: string,
  lineId: string,
  change: Partial<Line>,
  run?: string,
) => editContent(id, content => changeLine(content, lineId, change), run);

export const writeLabel =
  (text: string): Thunk =>
  (dispatch, getState) => {
    const edited = selectEditedLine(getState());
    const label = clip(oneLine(text), MAX_LABEL);
    if (edited) {
      const { replayId, lineId, run } = edited;
      dispatch(editLine(replayId, lineId, { label }, `label ${run}`));
    }
    if (label !== oneLine(text)) {
      dispatch(toastShown(`A label holds ${MAX_LABEL} characters`));
    }
  };

export const writeFormula =
  (typed: Entry, asText: boolean): Thunk =>
  (dispatch, getState) => {
    const edited = selectEditedLine(getState());
    const shown = edited && selectShownReplay(getState(), edited.replayId);
    if (edited && shown) {
      const { replayId, lineId } = edited;
      const formula = complete(typed.formula);
      // Clearing is a step of its own, so that undo brings back what it removed.
      const run = formula ? edited.run : undefined;
      dispatch(
        editContent(
          replayId,
          content => setFormula(content, lineId, formula),
          run,
        ),
      );
      dispatch(
        lineEditChanged({
          ...edited,
          entry: renumbered(shown, lineId, typed),
          input: asText ? 'text' : 'keypad',
        }),
      );
    }
  };

export const toggleTextInput = (): Thunk => (dispatch, getState) => {
  const edited = selectEditedLine(getState());
  if (edited) {
    dispatch(
      writeFormula(entryOf(edited.entry.formula), edited.input !== 'text'),
    );
  }
};

export const startEditing =
  (replayId: string, { id }: Line, added: AddedLine | null = null): Thunk =>
  (dispatch, getState) => {
    // The draft's own numbering counts, for an untouched new line goes now.
    const lines = selectReplay(getState(), replayId)?.lines;
    dispatch(
      lineEditChanged({
        replayId,
        lineId: id,
        entry: lineEntry(lines?.find(line => line.id === id)?.formula ?? ''),
        run: newRecordId(),
        input: 'keypad',
        added,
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
      const entry = editLineEntry(edited.entry, input);
      dispatch(writeFormula(entry, false));
      if (entry.problem === 'full') {
        dispatch(toastShown(FORMULA_FULL));
      }
    }
  };

/** A tap on a line: it fills the operand that a formula is waiting for, or else is edited. */
export const chooseLine =
  (id: string, index: number): Thunk =>
  (dispatch, getState) => {
    const line = selectShownReplay(getState(), id)?.lines[index];
    if (!line || line.id === selectEditedLine(getState())?.lineId) {
      return;
    }
    if (selectWaitsForLine(getState())) {
      dispatch(pressFormulaKey({ line: index + 1 }));
    } else {
      dispatch(startEditing(id, line));
    }
  };

/** `index` counts the lines as they are shown. Without it the line is an item, above the totals. */
export const addLine =
  (id: string, index?: number): Thunk =>
  (dispatch, getState) => {
    const replay = selectReplay(getState(), id);
    const shown = selectShownReplay(getState(), id);
    if (!replay || !shown) {
      return;
    }
    const blank = index === undefined && blankItem(replay);
    if (blank) {
      dispatch(startEditing(id, blank));
    } else if (replay.lines.length >= MAX_LINES) {
      dispatch(toastShown(REPLAY_FULL));
    } else {
      const written = byId(replay.lines);
      const above = shown.lines
        .slice(0, index)
        .filter(line => written.has(line.id));
      const added = addedLine(
        replay,
        index === undefined ? itemIndex(replay) : above.length,
      );
      dispatch(startEditing(id, added.line, added));
    }
  };

/** NEXT. Someone who has labelled this line starts a blank one at its label. */
export const editNextLine = (): Thunk => (dispatch, getState) => {
  const inDock = selectDockLine(getState());
  if (!inDock) {
    return;
  }
  const { replay: shown, line, index } = inDock;
  const next = lineAfter(shown, index);
  const adds = nextAddsLine(
    shown,
    index,
    !!selectAddedLine(getState(), shown.id),
  );
  if (adds) {
    dispatch(addLine(shown.id, index + 1));
  } else {
    dispatch(next ? startEditing(shown.id, next) : editingEnded());
  }
  if (line.label && (adds || (next && isBlank(next)))) {
    dispatch(inputChosen('label'));
  }
};

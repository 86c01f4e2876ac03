import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { complete } from '../core/keypad/structure';
import { changeLine } from '../core/replay/lines';
import { presentSheet } from '../core/replay/presentSheet';
import { numberStyle } from '../services/region';
import { selectReplay } from './replaySelectors';
import type { State } from './state';

/** A Replay's results. The line in hand shows those of its finished part. */
export const selectShownLines = createSelector(
  [selectReplay, (state: State) => state.editor.inHand?.lineId],
  (replay, inHand) => {
    if (!replay) {
      return [];
    }
    const line = replay.lines.find(({ id }) => id === inHand);
    const formula = line && complete(line.formula);
    const lines =
      line && formula !== line.formula
        ? changeLine(replay.lines, line.id, { formula })
        : replay.lines;
    return presentSheet({ ...replay, lines }, numberStyle);
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { complete } from '../../core/formula/structure';
import { changeLine } from '../../core/replay/lines';
import { presentContent } from '../../core/replay/presentContent';
import { numberStyle } from '../../services/device/region';
import { selectReplay } from '../replays/selectors';
import type { State } from '../state';

/** A Replay's results. The line in hand shows those of its finished part. */
export const selectShownLines = createSelector(
  [selectReplay, (state: State) => state.editor.edited?.lineId],
  (replay, edited) => {
    if (!replay) {
      return [];
    }
    const line = replay.lines.find(({ id }) => id === edited);
    const formula = line && complete(line.formula);
    const lines =
      line && formula !== line.formula
        ? changeLine(replay.lines, line.id, { formula })
        : replay.lines;
    return presentContent({ ...replay, lines }, numberStyle);
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { complete } from '../core/keypad/structure';
import { presentLines } from '../core/replay/present';
import { numberStyle } from '../services/region';
import { selectReplay } from './replaySelectors';
import type { State } from './state';

/** A Replay's results. The line in hand shows those of its finished part. */
export const selectShownLines = createSelector(
  [selectReplay, (state: State) => state.editor.inHand?.lineId],
  (replay, inHand) =>
    replay
      ? presentLines(
          replay.kind,
          replay.lines.map(({ id, formula }) =>
            id === inHand ? complete(formula) : formula,
          ),
          numberStyle,
        )
      : [],
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

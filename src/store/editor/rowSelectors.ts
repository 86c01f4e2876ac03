import { createSelector } from '@reduxjs/toolkit';
import type { Replay } from '../../core/library/replay';
import {
  compareContents,
  nameOf,
  type LineChange,
} from '../../core/merge/changes';
import type { Line } from '../../core/replay/model';
import { presentLine, type ShownLine } from '../../core/results/present';
import { numberStyle } from '../../services/device/region';
import type { State } from '../state';
import {
  selectDockLine,
  selectShownReplay,
  selectWaitsForLine,
} from './selectors';

/** Names one row of the editor. */
export interface RowId {
  replayId: string;
  lineId: string;
}

export interface Row {
  line: Line;
  shown: ShownLine;
  /** How it differs from what was received. */
  change: LineChange | undefined;
  /** The name of its own payer. */
  payer: string | undefined;
  /** It was chosen as the answer, and is not the last line. */
  isAnswer: boolean;
}

/** Words a row only once it is asked for. */
function rowsOf(replay: Replay) {
  const { lines, answer, received } = replay;
  const changes =
    received && compareContents(received.version.content, replay, numberStyle);
  return (lineId: string): Row | undefined => {
    const index = lines.findIndex(({ id }) => id === lineId);
    const line = lines[index];
    return (
      line && {
        line,
        shown: presentLine(replay, index, numberStyle),
        change: changes?.lines[index],
        payer: nameOf(replay, line.paidBy),
        isAnswer: lineId === answer && index < lines.length - 1,
      }
    );
  };
}

const selectRows = createSelector(
  [selectShownReplay],
  replay => replay && rowsOf(replay),
);

export const selectRow = (state: State, { replayId, lineId }: RowId) =>
  selectRows(state, replayId)?.(lineId);

/** What a line is to the one in the dock. A tap on a `usable` line inserts its reference. */
export function selectRole(state: State, index: number) {
  const inDock = selectDockLine(state);
  if (!inDock) {
    return 'idle';
  }
  if (index === inDock.index) {
    return 'edited';
  }
  if (selectWaitsForLine(state)) {
    return 'usable';
  }
  const { uses } = presentLine(inDock.replay, inDock.index, numberStyle);
  return uses.includes(index + 1) ? 'used' : 'idle';
}

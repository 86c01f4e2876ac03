import type { Replay } from '../../core/library/replay';
import type { Line } from '../../core/replay/model';

export interface LineProps {
  replay: Replay;
  line: Line;
  index: number;
}

/** The part of those that typing a formula leaves alone. */
export interface LineOptionProps {
  replay: Pick<Replay, 'id' | 'people' | 'paidBy'>;
  line: Omit<Line, 'formula'>;
  index: number;
}

export interface ReplaySheetProps {
  replay: Replay;
  onClose(): void;
}

import type { Replay } from '../../core/library/replay';
import type { Line } from '../../core/replay/model';

export interface LineProps {
  replay: Replay;
  line: Line;
  index: number;
}

export interface ReplaySheetProps {
  replay: Replay;
  onClose(): void;
}

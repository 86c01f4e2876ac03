import { localDay } from '../calendar';
import type { Replay } from '../library/replay';
import { holdsWords } from '../text';

/** Days are YYYY-MM-DD and inclusive; an empty one leaves that end open. */
export interface ReplayFilter {
  name: string;
  from: string;
  to: string;
}

export const noFilter: ReplayFilter = { name: '', from: '', to: '' };

export function searchReplays(
  replays: Replay[],
  { name, from, to }: ReplayFilter,
): Replay[] {
  return replays.filter(
    replay =>
      holdsWords(replay.name, name) &&
      (!from || localDay(replay.createdAt) >= from) &&
      (!to || localDay(replay.createdAt) <= to),
  );
}

import type { Draft, Library, Snapshot } from '../library/library';
import { latestFirst, type Replay } from '../library/replay';
import { titleOf } from '../replay/model';

/** One line of an export. */
export type Entry =
  | { kind: 'saved'; replay: Replay }
  | ({ kind: 'draft' } & Draft)
  | ({ kind: 'version' } & Omit<Snapshot, 'position'>);

export const oldestFirst = (a: Snapshot, b: Snapshot): number =>
  a.position - b.position;

/** All of a library but its undo history. */
export const entriesOf = ({ saved, drafts, snapshots }: Library): Entry[] => [
  ...Object.values(saved)
    .sort(latestFirst)
    .map(replay => ({ kind: 'saved' as const, replay })),
  ...Object.values(drafts).map(draft => ({ kind: 'draft' as const, ...draft })),
  ...Object.values(snapshots)
    .sort(oldestFirst)
    .map(snapshot => ({ kind: 'version' as const, ...snapshot })),
];

export const ofKind = <Kind extends Entry['kind']>(
  entries: Entry[],
  kind: Kind,
) =>
  entries.filter(
    (entry): entry is Extract<Entry, { kind: Kind }> => entry.kind === kind,
  );

export const titleOfEntry = (entry: Entry): string =>
  titleOf(entry.kind === 'version' ? entry.version.content : entry.replay);

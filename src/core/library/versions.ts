import { lineageOf, type Link, type Version } from '../link/link';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Library,
  type Snapshot,
} from './library';
import { linkTo, sharedIdOf, type Replay } from './replay';

export const KEPT_VERSIONS = 300;

const newestFirst = ([, a]: [string, Snapshot], [, b]: [string, Snapshot]) =>
  b.position - a.position;

export const snapshotKey = (replayId: string, { id }: Version): string =>
  `${replayId}.${id}`;

export const snapshotsOf = (library: Library, replayId: string): Snapshot[] =>
  Object.entries(library.snapshots)
    .filter(([, snapshot]) => snapshot.replayId === replayId)
    .sort(newestFirst)
    .map(([, snapshot]) => snapshot);

/** Keeps a version as the newest. One that is kept already keeps its content. */
export function keepVersion(
  library: Library,
  replayId: string,
  version: Version,
  sentAs: Snapshot['sentAs'],
): Library {
  const key = snapshotKey(replayId, version);
  const others = Object.entries(library.snapshots)
    .filter(([other]) => other !== key)
    .sort(newestFirst)
    .slice(0, KEPT_VERSIONS - 1);
  const position = (others[0]?.[1].position ?? 0) + 1;
  const snapshot = {
    ...(library.snapshots[key] ?? { replayId, version, sentAs }),
    position,
  };
  return {
    ...library,
    snapshots: { ...Object.fromEntries(others), [key]: snapshot },
  };
}

/** The link to a Replay as it stands. Nothing is kept until `share`. */
export function nextLink(
  library: Library,
  replay: Replay,
  note: Link['note'],
): Link {
  const sent = snapshotsOf(library, sharedIdOf(replay)).find(
    ({ version, sentAs }) => sentAs && version.id === replay.ancestors[0],
  );
  return linkTo(replay, sent?.version, note);
}

/** The saved record descends from the link too: discarding the draft then takes its edits back. */
export function share(
  library: Library,
  { id, link }: { id: string; link: Link },
): Library {
  const [working, saved] = [workingCopy(library, id), library.saved[id]];
  if (!working) {
    return library;
  }
  const ancestors = lineageOf(link.version);
  const sentAs =
    link === working.received ? null : link.original ? 'reply' : 'original';
  const kept = withRecord(
    keepVersion(library, link.replayId, link.version, sentAs),
    'saved',
    id,
    saved && { ...saved, ancestors },
  );
  return withWorkingCopy(kept, { ...working, ancestors });
}

import { emptyLibrary, type Library, type Snapshot } from '../library/library';
import { latestFirst, type Replay } from '../library/replay';
import { applyMerge, FREE_REPLAYS } from '../library/saving';
import { KEPT_VERSIONS, snapshotKey } from '../library/versions';
import { ofKind, oldestFirst, type Entry } from './entries';

/** What became of an export's Replays. */
export interface Tally {
  added: number;
  updated: number;
  /** Those that are here already: the same, newer, or with unsaved edits. */
  kept: number;
  drafts: number;
  /** Those that the free limit has no room for. */
  left: Replay[];
}

/** The imported versions count as older than those here, and so push none out. */
function withVersions(here: Library['snapshots'], entries: Entry[]) {
  const keyOf = ({ replayId, version }: Omit<Snapshot, 'position'>) =>
    snapshotKey(replayId, version);
  const own = Object.values(here).sort(oldestFirst);
  const imported = ofKind(entries, 'version').filter(
    entry => !here[keyOf(entry)],
  );
  const all = [...imported, ...own].slice(-KEPT_VERSIONS);
  return all.length <= own.length
    ? here
    : Object.fromEntries(
        all.map(({ replayId, version, sentAs }, index) => [
          keyOf({ replayId, version, sentAs }),
          { replayId, version, sentAs, position: index + 1 },
        ]),
      );
}

/** An older copy is replaced as by an APPLY, so that Undo brings it back, also after a restart. */
const historyAfterUpdate = (before: Replay, after: Replay) =>
  applyMerge(
    { ...emptyLibrary, saved: { [before.id]: before } },
    { before, after, versions: [] },
    after.updatedAt,
  ).history;

/** Adds an export to a library. Within the free limit, the latest Replays come first. */
export function importEntries(
  library: Library,
  entries: Entry[],
  isPro: boolean,
): { library: Library; tally: Tally } {
  // Copied once: a copy for each of thousands of Replays would take minutes.
  const saved = { ...library.saved };
  const drafts = { ...library.drafts };
  const history = { ...library.history };
  const tally: Tally = { added: 0, updated: 0, kept: 0, drafts: 0, left: [] };
  const room = isPro ? Infinity : FREE_REPLAYS - Object.keys(saved).length;
  const replays = ofKind(entries, 'saved').map(({ replay }) => replay);

  for (const replay of replays.sort(latestFirst)) {
    const here = saved[replay.id];
    if (!here && tally.added >= room) {
      tally.left.push(replay);
    } else if (!here) {
      saved[replay.id] = replay;
      tally.added += 1;
    } else if (here.updatedAt < replay.updatedAt && !drafts[replay.id]) {
      saved[replay.id] = replay;
      Object.assign(history, historyAfterUpdate(here, replay));
      tally.updated += 1;
    } else {
      tally.kept += 1;
    }
  }

  const exportedAt = new Map(
    replays.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  for (const { replay, isProtected } of ofKind(entries, 'draft')) {
    const { id } = replay;
    // Unsaved edits belong only on the saved Replay that they were made to.
    if (!drafts[id] && saved[id]?.updatedAt === exportedAt.get(id)) {
      drafts[id] = { replay, isProtected };
      tally.drafts += 1;
    }
  }

  const snapshots = withVersions(library.snapshots, entries);
  return { library: { saved, drafts, history, snapshots }, tally };
}

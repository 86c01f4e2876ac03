import type { MergeInput } from '../merge/sides';
import {
  contentOf,
  latestFirst,
  newReplay,
  sameContent,
} from '../replay/model';
import { protectDraft } from './drafts';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Library,
} from './library';

const KEPT_SNAPSHOTS = 50;

const snapshotId = (replayId: string, revision: number) =>
  `${replayId}.${revision}`;

/** Starts the next revision, unless the latest one is being shared again. */
export function share(library: Library, id: string): Library {
  const kept = protectDraft(library, id);
  const working = workingCopy(kept, id);
  if (!working || working.received) {
    return kept;
  }
  const latest = kept.snapshots[snapshotId(id, working.revision)];
  const revision =
    working.revision + (latest && sameContent(latest.sheet, working) ? 0 : 1);
  const key = snapshotId(id, revision);
  const others = Object.entries(kept.snapshots)
    .filter(([other]) => other !== key)
    .sort(([, a], [, b]) => b.position - a.position)
    .slice(0, KEPT_SNAPSHOTS - 1);
  const position = (others[0]?.[1].position ?? 0) + 1;
  const saved = kept.saved[id];
  return {
    ...withWorkingCopy(
      withRecord(kept, 'saved', id, saved && { ...saved, revision }),
      { ...working, revision },
    ),
    snapshots: {
      ...Object.fromEntries(others),
      [key]: { replayId: id, revision, position, sheet: contentOf(working) },
    },
  };
}

/** The Replay that a link's id names: one's own, else a saved received one. */
function findOriginal(replays: Library, sourceId: string, revision: number) {
  const stored = workingCopy(replays, sourceId);
  if (stored) {
    return stored;
  }
  const [latest] = Object.values(replays.snapshots)
    .filter(snapshot => snapshot.replayId === sourceId)
    .sort((a, b) => b.revision - a.revision);
  if (latest) {
    return { ...newReplay(latest.sheet, sourceId), revision: latest.revision };
  }
  const [copy] = Object.values(replays.saved)
    .filter(
      saved =>
        saved.sourceId === sourceId &&
        (saved.received?.revision ?? 0) <= revision,
    )
    .sort(latestFirst);
  return copy && workingCopy(replays, copy.id);
}

/** For a received draft, the Replay on this device that APPLY would change. */
export function mergeInputOf(replays: Library, id: string): MergeInput | null {
  const incoming = replays.saved[id] ? undefined : replays.drafts[id]?.replay;
  if (!incoming?.received || incoming.sourceId === null) {
    return null;
  }
  const { received: link, sourceId } = incoming;
  const original = findOriginal(replays, sourceId, link.revision);
  const snapshot =
    replays.snapshots[snapshotId(sourceId, link.revision)]?.sheet ?? null;
  return original ? { link, incoming, original, snapshot } : null;
}

import type { Version } from '../link/link';
import { discardDraft } from './drafts';
import { copiesOf } from './incoming';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Library,
  type Snapshot,
} from './library';
import { sharedIdOf, type Replay } from './replay';
import { keepSavedRecord, remember } from './undo';
import { keepVersion } from './versions';

export const FREE_REPLAYS = 3;

export const canSave = (
  { saved }: Library,
  id: string,
  isPro: boolean,
): boolean => isPro || id in saved || Object.keys(saved).length < FREE_REPLAYS;

export function save(library: Library, id: string, updatedAt: string): Library {
  const draft = library.drafts[id];
  const kept = keepSavedRecord(library, id);
  return draft
    ? withRecord(
        withRecord(kept, 'saved', id, { ...draft.replay, updatedAt }),
        'drafts',
        id,
        undefined,
      )
    : kept;
}

/** One undo step that changes the working copy, and the saved record if there is one. */
function changeBoth(
  library: Library,
  working: Replay,
  edited: Replay,
  changeSaved: (saved: Replay) => Replay,
  applied?: string[],
): Library {
  const before = library.saved[working.id];
  const saved = before && { before, after: changeSaved(before) };
  return withWorkingCopy(
    withRecord(
      remember(library, { working, saved, applied }),
      'saved',
      working.id,
      saved?.after,
    ),
    edited,
  );
}

/** The name is saved at once. Other edits stay unsaved. */
export function rename(
  library: Library,
  { id, name }: { id: string; name: string },
): Library {
  const working = workingCopy(library, id);
  return working
    ? changeBoth(library, working, { ...working, name }, saved => ({
        ...saved,
        name,
      }))
    : library;
}

export const applyMerge = (
  library: Library,
  {
    before,
    after,
    versions,
  }: { before: Replay; after: Replay; versions: Version[] },
  updatedAt: string,
): Library =>
  versions.reduce(
    (sum, version) => keepVersion(sum, sharedIdOf(after), version, null),
    changeBoth(
      library,
      before,
      after,
      () => ({ ...after, updatedAt }),
      after.ancestors,
    ),
  );

/** Its versions go with it, unless another copy of it is here. */
export function deleteReplay(library: Library, id: string): Library {
  const replay = workingCopy(library, id);
  const rest = withRecord(discardDraft(library, id), 'saved', id, undefined);
  const sharedId = replay && sharedIdOf(replay);
  const isOwnCopy = ({ sentAs }: Snapshot) => sentAs === 'original';
  const goes = (snapshot: Snapshot) =>
    snapshot.replayId === sharedId &&
    (isOwnCopy(snapshot)
      ? replay?.origin === 'local'
      : copiesOf(rest, snapshot.replayId).length === 0);
  return {
    ...rest,
    snapshots: Object.fromEntries(
      Object.entries(rest.snapshots).filter(([, snapshot]) => !goes(snapshot)),
    ),
  };
}

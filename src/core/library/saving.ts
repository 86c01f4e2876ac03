import type { Replay } from '../replay/model';
import { discardDraft } from './drafts';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Library,
} from './library';
import { keepSavedRecord, remember } from './undo';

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
): Library {
  const before = library.saved[working.id];
  const saved = before && { before, after: changeSaved(before) };
  return withWorkingCopy(
    withRecord(
      remember(library, { working, saved }),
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
  { before, after }: { before: Replay; after: Replay },
  updatedAt: string,
): Library =>
  changeBoth(library, before, after, () => ({ ...after, updatedAt }));

export const deleteReplay = (library: Library, id: string): Library => ({
  ...withRecord(discardDraft(library, id), 'saved', id, undefined),
  snapshots: Object.fromEntries(
    Object.entries(library.snapshots).filter(
      ([, { replayId }]) => replayId !== id,
    ),
  ),
});

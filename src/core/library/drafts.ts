import { sameContent, type Content } from '../replay/model';
import { targetOf } from './incoming';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Draft,
  type Library,
} from './library';
import type { Replay } from './replay';
import { remember } from './undo';

export const openDraft = (library: Library, draft: Draft): Library =>
  withRecord(library, 'drafts', draft.replay.id, draft);

export const discardDraft = (library: Library, id: string): Library =>
  withRecord(
    withRecord(library, 'drafts', id, undefined),
    'history',
    id,
    undefined,
  );

/** From now on the draft is replaced only after asking. */
export function protectDraft(library: Library, id: string): Library {
  const draft = library.drafts[id];
  return draft && !draft.isProtected
    ? openDraft(library, { ...draft, isProtected: true })
    : library;
}

export function editDraft(
  library: Library,
  { id, change, run }: { id: string; change: Partial<Content>; run?: string },
): Library {
  const working = workingCopy(library, id);
  const edited = working && { ...working, ...change };
  return edited && !sameContent(working, edited)
    ? withWorkingCopy(remember(library, { working, run }), edited)
    : library;
}

/** Drafts that have no saved record. */
export const unsavedDrafts = ({ drafts, saved }: Library): Draft[] =>
  Object.values(drafts).filter(({ replay }) => !saved[replay.id]);

/** There is room for one unsaved draft of one's own, one that was received, and one reply to review. */
export function draftsInTheWay(library: Library, replay: Replay): Draft[] {
  const placeOf = (each: Replay) =>
    targetOf(library, each) ? 'review' : each.origin;
  return workingCopy(library, replay.id)
    ? []
    : unsavedDrafts(library).filter(
        draft => placeOf(draft.replay) === placeOf(replay),
      );
}

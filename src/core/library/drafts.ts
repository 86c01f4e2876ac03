import {
  sameContent,
  sameLink,
  type Content,
  type Replay,
} from '../replay/model';
import {
  withRecord,
  withWorkingCopy,
  workingCopy,
  type Draft,
  type Library,
} from './library';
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
  return draft && !draft.changed
    ? openDraft(library, { ...draft, changed: true })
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

/** There is room for one unsaved draft of one's own, and for one that was received. */
export const draftsInTheWay = (library: Library, replay: Replay): Draft[] =>
  workingCopy(library, replay.id)
    ? []
    : unsavedDrafts(library).filter(
        draft => draft.replay.origin === replay.origin,
      );

/** The draft that this same link opened before, with any edits since. */
export const draftOfSameLink = (
  library: Library,
  incoming: Replay,
): Draft | undefined =>
  draftsInTheWay(library, incoming).find(
    ({ replay: { sourceId, received } }) =>
      sourceId === incoming.sourceId &&
      received &&
      incoming.received &&
      sameLink(received, incoming.received),
  );

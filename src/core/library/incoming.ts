import { hashId } from '../ids';
import { lineageOf, type Link } from '../link/link';
import type { MergeInput } from '../merge/review';
import { sameContent, type Content } from '../replay/model';
import { workingCopy, type Library } from './library';
import {
  latestFirst,
  linkTo,
  newReplay,
  sharedIdOf,
  type Replay,
} from './replay';
import { snapshotsOf } from './versions';

/** The Replays here that links with this id belong to: one's own first, then saved ones, latest first. */
export function copiesOf(library: Library, sharedId: string): Replay[] {
  const rank = ({ id, origin }: Replay) =>
    origin === 'local' ? 0 : id in library.saved ? 1 : 2;
  return Object.keys({ ...library.saved, ...library.drafts })
    .flatMap(id => workingCopy(library, id) ?? [])
    .filter(replay => sharedIdOf(replay) === sharedId)
    .sort((a, b) => rank(a) - rank(b) || latestFirst(a, b));
}

/** Version 1 gives the same lines other ids on each device. */
const withoutLineIds = (content: Content): Content => ({
  ...content,
  answer: null,
  lines: content.lines.map(line => ({ ...line, id: '' })),
});

/** A link that differs from the version kept here under its id is an edited copy of that, whatever it claims. */
export function checkedLink(library: Library, link: Link): Link {
  const { replayId, version } = link;
  const kept = [
    ...snapshotsOf(library, replayId).map(snapshot => snapshot.version),
    ...copiesOf(library, replayId).flatMap(
      ({ received }) => received?.version ?? [],
    ),
  ].find(({ id }) => id === version.id);
  return !kept ||
    sameContent(withoutLineIds(kept.content), withoutLineIds(version.content))
    ? link
    : {
        ...link,
        version: {
          id: hashId(JSON.stringify(version)),
          ancestors: lineageOf(kept),
          content: version.content,
        },
        original: link.original ?? { id: kept.id, content: kept.content },
      };
}

/** The Replay that has this link's version already, with any edits since. */
export const copyIncluding = (
  library: Library,
  link: Link,
): Replay | undefined =>
  copiesOf(library, link.replayId).find(({ ancestors }) =>
    ancestors.includes(link.version.id),
  );

/** For an unsaved received Replay: the one here that APPLY would change. */
export function targetOf(
  library: Library,
  incoming: Replay,
): Replay | undefined {
  const { id, sourceId, createdAt } = incoming;
  if (sourceId === null || id in library.saved) {
    return undefined;
  }
  const copy = copiesOf(library, sourceId).find(
    other =>
      other.id !== id &&
      (other.origin === 'local' ||
        other.id in library.saved ||
        (library.drafts[other.id]?.isProtected &&
          other.createdAt <= createdAt &&
          !library.drafts[id]?.isProtected)),
  );
  // A bill that was shared but never saved is reopened as it was last shared.
  const sent =
    copy?.origin === 'local'
      ? undefined
      : snapshotsOf(library, sourceId).find(
          ({ sentAs }) => sentAs === 'original',
        );
  return (
    copy ??
    (sent && {
      ...newReplay(sent.version.content, sourceId),
      ancestors: lineageOf(sent.version),
    })
  );
}

export function mergeInputOf(library: Library, id: string): MergeInput | null {
  const incoming = library.drafts[id]?.replay;
  const mine = incoming && targetOf(library, incoming);
  return mine
    ? {
        link: linkTo(incoming),
        mine,
        kept: snapshotsOf(library, sharedIdOf(mine)).map(
          ({ version }) => version,
        ),
      }
    : null;
}

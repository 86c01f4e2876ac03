import { newLineId } from '../ids';
import { positionOfId } from '../link/exchange';
import { bind, byId, sameLine, type BoundLine } from '../replay/binding';
import {
  contentOf,
  type Content,
  type ReceivedLink,
  type Replay,
} from '../replay/model';
import { idsInSnapshot, matchLines, withIds } from './identity';
import type { Sides } from './merge';

const REMEMBERED_REPLIES = 20;

/** An incoming link, and the Replay on this device that it belongs to. */
export interface MergeInput {
  /** The link as it arrived, and as it stands after any edits here. */
  link: ReceivedLink;
  incoming: Content;
  original: Replay;
  /** The owner's copy of the revision that the link names, if still kept. */
  snapshot: Content | null;
}

/** The incoming link as it now stands. */
export const currentLink = ({ link, incoming }: MergeInput): ReceivedLink => ({
  ...link,
  sheet: contentOf(incoming),
});

const isNewerRevision = ({ link, original }: MergeInput) =>
  !!original.received && link.revision > original.received.revision;

/**
 * For each line of the reply that was applied before: the version that it
 * repeats, else the latest. So a correction is taken and a stale copy is not.
 */
function adoptedLines(theirs: Content, earlier: Content[]): BoundLine[] {
  const versions = earlier.flatMap(sheet => bind(sheet.lines)).reverse();
  return bind(theirs.lines).flatMap(line => {
    const own = versions.filter(version => version.id === line.id);
    return own.find(version => sameLine(version, line)) ?? own[0] ?? [];
  });
}

/** The three sides of the merge, all in the original's line ids. */
export function sidesOf(input: MergeInput): Sides {
  const { link, incoming, original: mine, snapshot } = input;
  const base = mine.received?.sheet ?? snapshot;
  const translate = (sheet: Content): Content | null => {
    if (mine.received) {
      return link.isReply && !isNewerRevision(input) ? sheet : null;
    }
    const ids = snapshot && idsInSnapshot(sheet, snapshot);
    return ids && withIds(sheet, ids);
  };

  const theirs = translate(incoming);
  if (theirs) {
    const earlier = mine.applied.flatMap(({ revision, sheet }) =>
      revision === link.revision ? translate(sheet) ?? [] : [],
    );
    return { base, adopted: adoptedLines(theirs, earlier), mine, theirs };
  }

  const known = mine.received?.sheet ?? mine;
  const knownIds = byId(known.lines);
  const added = mine.lines.filter(line => !knownIds.has(line.id));
  return {
    base: mine.received ? base : null,
    adopted: [],
    mine,
    theirs: withIds(incoming, matchLines(incoming.lines, known.lines, added)),
  };
}

/**
 * The original once the merged sheet is applied. After a newer revision its
 * lines take that revision's ids, so that the next reply refers to it.
 */
export function afterApply(
  input: MergeInput,
  sides: Sides,
  merged: Content,
): Replay {
  const { original, link, incoming } = input;
  const newer = isNewerRevision(input);
  const ids = merged.lines.map(({ id }) => {
    const index = sides.theirs.lines.findIndex(line => line.id === id);
    const position = positionOfId(id);
    const stale = position !== null && (newer || position < 0);
    return (newer && incoming.lines[index]?.id) || (stale ? newLineId() : id);
  });
  return {
    ...original,
    ...withIds(merged, ids),
    received: newer ? link : original.received,
    applied: [...original.applied, currentLink(input)].slice(
      -REMEMBERED_REPLIES,
    ),
  };
}

import { lineageOf, type Version } from '../link/link';
import type { Content } from '../replay/model';
import { mergeContents } from './merge';

/** Bounds the work on links whose ancestry is tangled on purpose. */
const DEEPEST_CROSSING = 5;

/**
 * What two lineages last had in common, or null if that is not kept. An older
 * ancestor never stands in for it: that would undo whatever was taken back since.
 */
export function commonAncestor(
  mine: string[],
  theirs: string[],
  kept: Map<string, Version>,
  depth = 0,
): Content | null {
  const common = theirs.filter(id => mine.includes(id));
  const latest = common.filter(
    id =>
      !common.some(
        other => other !== id && kept.get(other)?.ancestors.includes(id),
      ),
  );
  const [first, ...others] = latest.flatMap(id => kept.get(id) ?? []);
  if (!first || others.length < latest.length - 1 || depth > DEEPEST_CROSSING) {
    return null;
  }
  // Where both sides took the same replies, their merge is what they had in common.
  let { content } = first;
  const lineage = lineageOf(first);
  for (const next of others) {
    const base = commonAncestor(lineage, lineageOf(next), kept, depth + 1);
    const merged =
      base && mergeContents({ base, mine: content, theirs: next.content }, {});
    if (!merged || merged.conflicts.length > 0) {
      return null;
    }
    content = merged.content;
    lineage.push(...lineageOf(next));
  }
  return content;
}

/** The terms of `terms` that `others` does not hold, counting repeats. */
function without(terms: string[], others: string[]): string[] {
  const left = [...others];
  return terms.filter(term => {
    const at = left.indexOf(term);
    if (at >= 0) {
      left.splice(at, 1);
    }
    return at < 0;
  });
}

/**
 * Merges two edits of a plain sum term by term. Null if nothing would be left,
 * or if each side put something else in place of the same term.
 */
export function mergeTerms(
  base: string[],
  mine: string[],
  theirs: string[],
): string[] | null {
  const [iAdded, theyAdded] = [without(mine, base), without(theirs, base)];
  const [iRemoved, theyRemoved] = [without(base, mine), without(base, theirs)];
  const toAdd = without(theyAdded, iAdded);
  const toRemove = without(theyRemoved, iRemoved);
  const bothReplaced =
    toRemove.length < theyRemoved.length &&
    toAdd.length > 0 &&
    without(iAdded, theyAdded).length > 0;
  const terms =
    mine.join() === base.join()
      ? theirs
      : [...without(mine, toRemove), ...toAdd];
  return bothReplaced || terms.length === 0 ? null : terms;
}

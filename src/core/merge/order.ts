/** The fewest lines whose moving turns one order into the other. */
export function movedIds(before: string[], after: string[]): Set<string> {
  const common = after.filter(id => before.includes(id));
  const runs: string[][] = [];
  const longest = (candidates: string[][]) =>
    candidates.reduce((a, b) => (b.length > a.length ? b : a), []);
  for (const id of common) {
    const place = before.indexOf(id);
    const earlier = runs.filter(run => before.indexOf(run[0] ?? '') < place);
    runs.push([id, ...longest(earlier)]);
  }
  const steady = longest(runs);
  return new Set(common.filter(id => !steady.includes(id)));
}

/** My order, with each line that they added or moved after its neighbour. */
export function mergeOrder(
  mine: string[],
  theirs: string[],
  moved: Set<string>,
): string[] {
  const order = mine.filter(id => !moved.has(id));
  let place = 0;
  for (const id of theirs) {
    if (!order.includes(id)) {
      order.splice(place, 0, id);
    }
    place = order.indexOf(id) + 1;
  }
  return order;
}

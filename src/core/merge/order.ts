import { isEqual } from '../equal';
import type { Side } from './choices';
import { mapSides, type Sides } from './sides';
import type { Roster } from './survivors';

/** The fewest lines whose moving turns one order into the other. */
export function movedIds(before: string[], after: string[]): Set<string> {
  if (isEqual(before, after)) {
    return new Set();
  }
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

/** Two runs as one. Ids decide, so that replies give the same order whichever comes first. */
function interleave(a: string[], b: string[]): string[] {
  const [first, second] = [a[0], b[0]];
  if (first === undefined || second === undefined) {
    return [...a, ...b];
  }
  return first < second
    ? [first, ...interleave(a.slice(1), b)]
    : [second, ...interleave(a, b.slice(1))];
}

/** The order of what both sides have: each pair goes as the side that changed it has it. */
function commonOrder(
  { base, mine, theirs }: Sides<string[]>,
  choose: () => Side,
): string[] {
  const precedes = (list: string[] | null, a: string, b: string) =>
    list?.includes(a) && list.includes(b)
      ? list.indexOf(a) < list.indexOf(b)
      : undefined;
  const order: string[] = [];
  let isClear = true;
  for (const id of mine) {
    const earlier = mine.filter(other => {
      const [was, my, their] = [base, mine, theirs].map(list =>
        precedes(list, other, id),
      );
      isClear &&= my === their || was !== undefined;
      return my === was ? their : my;
    });
    isClear &&= order[earlier.length] === undefined;
    order[earlier.length] = id;
  }
  return isClear ? order : { mine, theirs }[choose()];
}

/** The ids that the merge keeps, in order. What only one side has follows its neighbour there. */
export function mergeOrder(
  sides: Sides<string[]>,
  { kept, onlyIn }: Roster,
  choose: () => Side,
): string[] {
  const isCommon = (id: string) => kept.has(id) && !onlyIn.has(id);
  const runAfter = (list: string[], anchor: string | null) => {
    const rest = list.slice(anchor === null ? 0 : list.indexOf(anchor) + 1);
    const end = rest.findIndex(isCommon);
    return rest.slice(0, end < 0 ? undefined : end).filter(id => kept.has(id));
  };
  return [
    null,
    ...commonOrder(
      mapSides(sides, list => list.filter(isCommon)),
      choose,
    ),
  ].flatMap(anchor => [
    ...(anchor === null ? [] : [anchor]),
    ...interleave(runAfter(sides.mine, anchor), runAfter(sides.theirs, anchor)),
  ]);
}

import type { NumberStyle } from '../amount/style';
import { byId } from '../replay/binding';
import {
  MAX_LINES,
  sameLink,
  type Content,
  type Replay,
} from '../replay/model';
import {
  compareContents,
  describeLines,
  type Changes,
  type DescribedLine,
} from './changes';
import { keyOf, mergeContents, type Choices, type Difference } from './merge';
import { afterApply, currentLink, sidesOf, type MergeInput } from './sides';

/** A difference in words. */
export interface Contrast {
  key: string;
  title: string;
  mine: string;
  theirs: string;
}

interface Review {
  /** Against the revision that the reply started from, else the original. */
  changes: Changes;
  hasBase: boolean;
  alreadyApplied: boolean;
  conflicts: Contrast[];
  kept: Contrast[];
  /** Results after APPLY that are not the ones that the reply shows. */
  outcome: DescribedLine[];
  /** Why APPLY cannot go ahead, or null. */
  obstacle: string | null;
  apply(): Replay;
}

function sideOf(
  { field, id }: Difference,
  sheet: Content,
  lines: Map<string, DescribedLine>,
): string {
  const line = lines.get(id);
  switch (field) {
    case 'name':
      return `“${sheet.name}”`;
    case 'order':
      return [...lines.values()]
        .map(each => each.label || each.name)
        .join(', ');
    case 'label':
      return `“${line?.label}”`;
    default:
      return line?.wording ?? 'no such line';
  }
}

function obstacleOf(sheet: Content, open: number): string | null {
  if (open > 0) {
    return 'Choose “Keep mine” or “Take theirs” for each difference first.';
  }
  const count = sheet.lines.length;
  return count === 0 || count > MAX_LINES
    ? `Nothing was applied: the result would have ${count} lines, and a Replay holds 1 to ${MAX_LINES}.`
    : null;
}

export function reviewReply(
  input: MergeInput,
  choices: Choices,
  style: NumberStyle,
): Review {
  const sides = sidesOf(input);
  const { sheet, conflicts, kept } = mergeContents(sides, choices);
  const mine = byId(describeLines(sides.mine, style));
  const theirs = byId(describeLines(sides.theirs, style));
  const contrast = (difference: Difference): Contrast => {
    const line = theirs.get(difference.id) ?? mine.get(difference.id);
    const whole = difference.field === 'name' ? 'Name' : 'Order of lines';
    return {
      key: keyOf(difference),
      title: line ? line.label || line.name : whole,
      mine: sideOf(difference, sides.mine, mine),
      theirs: sideOf(difference, sides.theirs, theirs),
    };
  };
  const alreadyApplied = input.original.applied.some(earlier =>
    sameLink(earlier, currentLink(input)),
  );
  const pending = <T>(items: T[]) => (alreadyApplied ? [] : items);
  const open = conflicts.filter(conflict => !choices[keyOf(conflict)]);
  return {
    changes: compareContents(sides.base ?? sides.mine, sides.theirs, style),
    hasBase: sides.base !== null,
    alreadyApplied,
    conflicts: pending(conflicts).map(contrast),
    kept: pending(kept).map(contrast),
    outcome: pending(describeLines(sheet, style)).filter(
      line => line.result !== theirs.get(line.id)?.result,
    ),
    obstacle: alreadyApplied ? null : obstacleOf(sheet, open.length),
    apply: () =>
      alreadyApplied ? input.original : afterApply(input, sides, sheet),
  };
}

import { linesOnlyFor } from '../bill/people';
import { dependentsOf } from '../replay/lines';
import { labelOf, partsOf, type Content } from '../replay/model';

const sentences = (...pairs: [string[], (list: string) => string][]) =>
  pairs
    .flatMap(([names, say]) => (names.length > 0 ? say(names.join(', ')) : []))
    .join(' ');

/** What deleting a line does to the lines that use it. Empty if none does. */
export function deletionWarning(content: Content, id: string): string {
  const { sums, others } = dependentsOf(content, id);
  return sentences(
    [sums, list => `It is used by ${list}, which will add up without it.`],
    [
      others,
      list =>
        `It is used by ${list}, which will read “Missing line” until you correct the formula.`,
    ],
  );
}

/** What removing a person does to the lines that name them. Empty if none does. */
export function removalWarning(content: Content, id: string): string {
  const labels = (has: (line: Content['lines'][number]) => unknown) =>
    content.lines.flatMap((line, index) =>
      has(line) ? labelOf(line, index) : [],
    );
  const shared = labels(
    line => partsOf(line)[id] && Object.keys(partsOf(line)).length > 1,
  );
  const paid =
    content.paidBy === id ? ['the bill'] : labels(line => line.paidBy === id);
  return sentences(
    [
      linesOnlyFor(content, id),
      list =>
        `${list} will stay on the bill, for nobody until you choose someone.`,
    ],
    [shared, list => `The others who had ${list} will take over their part.`],
    [paid, list => `They will no longer count as having paid ${list}.`],
  );
}

import { removePerson } from '../bill/people';
import { byId, unbind } from '../replay/binding';
import type { Content } from '../replay/model';
import { leaveSums } from '../replay/sums';
import { marksOf } from '../results/marks';
import {
  createChooser,
  type Choices,
  type Chooser,
  type Conflict,
  type Side,
} from './choices';
import { mergeFormula } from './formulas';
import { mergeOrder } from './order';
import { mergeAudience, mergePayer } from './people';
import { bindContent, mapSides, type Sides } from './sides';
import { survivingLines, survivingPeople, type Roster } from './survivors';
import { joinNamesakes, settleTwins } from './twins';

interface Merge {
  /** Holds my side of every conflict that has no choice yet. */
  content: Content;
  conflicts: Conflict[];
}

const idsOf = (list: { id: string }[]) => list.map(({ id }) => id);

/** Each item that is kept: from the one side that has it, or merged from both. */
function mergeList<T extends { id: string }>(
  lists: Sides<T[]>,
  order: string[],
  mergeItem: (was: T | undefined, items: Record<Side, T>) => T,
): T[] {
  const { base, mine, theirs } = mapSides(lists, byId);
  return order.flatMap(id => {
    const [my, their] = [mine.get(id), theirs.get(id)];
    return my && their
      ? mergeItem(base?.get(id), { mine: my, theirs: their })
      : my ?? their ?? [];
  });
}

function mergeFields(
  sides: Sides,
  settled: Set<string>,
  chooser: Chooser,
  imposed?: Side,
): Content {
  const { base, mine, theirs } = sides;
  const { pick, ask } = chooser;
  const [lines, people] = [
    survivingLines(sides, settled, chooser),
    survivingPeople(sides, chooser),
  ];
  const [lineLists, peopleLists] = [
    mapSides(sides, side => side.lines),
    mapSides(sides, side => side.people),
  ];
  const order = mergeOrder(mapSides(lineLists, idsOf), lines, () =>
    ask({ field: 'order', id: '' }) === 'theirs' ? 'theirs' : 'mine',
  );
  const otherSums = new Set(
    idsOf(
      sides[imposed === 'mine' ? 'theirs' : 'mine'].lines.filter(
        line => line.formula.terms,
      ),
    ),
  );
  const rules = {
    lines,
    chooser,
    order,
    imposed: imposed && { side: imposed, otherSums },
  };

  const mergedLines = mergeList(lineLists, order, (was, both) => {
    const { mine: my, theirs: their } = both;
    const { id } = my;
    return {
      id,
      label: pick({ field: 'label', id }, was?.label, my.label, their.label),
      formula: mergeFormula(
        id,
        was?.formula,
        { mine: my.formula, theirs: their.formula },
        rules,
      ),
      type: pick({ field: 'type', id }, was?.type, my.type, their.type),
      for: mergeAudience(was, both, people, chooser),
      paidBy: mergePayer(
        { field: 'paidBy', id },
        was?.paidBy,
        { mine: my.paidBy, theirs: their.paidBy },
        people,
        chooser,
      ),
    };
  });
  const own = <Field extends 'name' | 'kind' | 'currency' | 'answer'>(
    field: Field,
  ) => pick({ field, id: '' }, base?.[field], mine[field], theirs[field]);
  const gone = ({ kept, onlyIn }: Roster) =>
    [...onlyIn.keys()].filter(id => !kept.has(id));
  const answer = own('answer');
  const content: Content = {
    name: own('name'),
    kind: own('kind'),
    currency: own('currency'),
    people: mergeList(
      peopleLists,
      mergeOrder(mapSides(peopleLists, idsOf), people, () => 'theirs'),
      (was, { mine: my, theirs: their }) => ({
        id: my.id,
        name: pick(
          { field: 'personName', id: my.id },
          was?.name,
          my.name,
          their.name,
        ),
      }),
    ),
    paidBy: mergePayer(
      { field: 'payer', id: '' },
      base?.paidBy,
      { mine: mine.paidBy, theirs: theirs.paidBy },
      people,
      chooser,
    ),
    answer: answer && lines.kept.has(answer) ? answer : null,
    lines: unbind(
      gone(lines).reduce((all, id) => leaveSums(all, id), mergedLines),
    ),
  };
  const everyoneBefore = idsOf([
    ...(base?.people ?? []),
    ...mine.people,
    ...theirs.people,
  ]);
  return everyoneBefore
    .filter(id => !people.kept.has(id))
    .reduce(removePerson, content);
}

const countedTwice = (content: Content) => {
  const marks = content.lines.length > 0 ? marksOf(content) : [];
  return idsOf(
    content.lines.filter((_, index) => marks[index] === 'countedTwice'),
  );
};

/** A three-way merge, field by field. */
export function mergeContents(
  contents: Sides<Content>,
  choices: Choices,
): Merge {
  const chooser = createChooser(choices);
  const { settled, ...sides } = settleTwins(
    joinNamesakes(mapSides(contents, bindContent)),
    chooser,
  );
  let content = mergeFields(sides, settled, chooser);
  // Two ways of regrouping the same amounts are each right, and wrong together.
  const doubled = countedTwice(content);
  if (
    doubled.length > 0 &&
    doubled.some(
      id =>
        ![contents.mine, contents.theirs].flatMap(countedTwice).includes(id),
    )
  ) {
    content = mergeFields(
      sides,
      settled,
      chooser,
      chooser.ask({ field: 'sums', id: '' }) === 'theirs' ? 'theirs' : 'mine',
    );
  }
  return { content, conflicts: chooser.conflicts() };
}

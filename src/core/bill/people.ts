import { newShortId } from '../ids';
import { MAX_PEOPLE } from '../money/split';
import { bind } from '../replay/binding';
import {
  answerIndex,
  labelOf,
  MAX_PERSON_NAME,
  partsOf,
  type Content,
  type Currency,
  type Line,
} from '../replay/model';
import { quotientOf, referencesIn, sumTerms } from '../replay/shapes';
import { followsSubtotal, proposeSum } from '../replay/sums';
import { percentageAmounts } from '../results/percentages';
import { solveContent } from '../results/solveContent';
import { clip, oneLine } from '../text';

/** Makes a general Replay a bill. Lines that are only factors or divisors stay numbers. */
export function asBill(content: Content): Content {
  if (content.kind === 'bill') {
    return content;
  }
  const bound = bind(content.lines);
  const summed = new Set([
    ...proposeSum(content),
    ...bound.flatMap(({ formula }) => (formula.terms ? formula.uses : [])),
  ]);
  const used = new Set(bound.flatMap(({ formula }) => formula.uses));
  const lines = content.lines.map(
    (line): Line =>
      summed.has(line.id) || !used.has(line.id)
        ? { ...line, type: 'amount' }
        : line,
  );
  return { ...content, kind: 'bill', lines };
}

export const setCurrency = (
  content: Content,
  currency: Currency | null,
): Content => ({ ...(currency ? asBill(content) : content), currency });

/** With the first person, items are for everyone and what follows from them in proportion. */
export function withDefaultAudiences(content: Content): Content {
  const solved = solveContent(content);
  const share = quotientOf(solved[answerIndex(content)]!.tokens);
  const answer = (share && content.lines[share[0] - 1]?.id) ?? content.answer;
  const summed = new Set(
    solved.flatMap(
      ({ tokens }) => sumTerms(tokens)?.map(term => term.line) ?? [],
    ),
  );
  const used = new Set(solved.flatMap(({ tokens }) => referencesIn(tokens)));
  const isItem = (number: number) =>
    summed.has(number) || (summed.size === 0 && !used.has(number));
  const percentages = percentageAmounts(content);
  const bound = bind(content.lines);
  const followsItems = (index: number) =>
    percentages.has(index) ||
    followsSubtotal(bound, index) ||
    referencesIn(solved[index]!.tokens).some(
      number =>
        summed.has(number) || sumTerms(solved[number - 1]?.tokens ?? []),
    );
  const lines = content.lines.map(
    (line, index): Line =>
      line.for ||
      !isItem(index + 1) ||
      line.type === 'number' ||
      sumTerms(solved[index]!.tokens)
        ? line
        : { ...line, for: followsItems(index) ? 'proportion' : 'everyone' },
  );
  return { ...content, answer, lines };
}

export const personName = (typed: string): string =>
  clip(oneLine(typed).trim(), MAX_PERSON_NAME).trim();

/** Why this name cannot be added, or given to the person with this id. Null if it can. */
export function nameProblem(
  { people }: Content,
  typed: string,
  id?: string,
): string | null {
  const name = personName(typed);
  if (!name) {
    return 'Enter a name.';
  }
  if (
    people.some(
      person =>
        person.id !== id && person.name.toLowerCase() === name.toLowerCase(),
    )
  ) {
    return `There is a ${name} already.`;
  }
  return !id && people.length >= MAX_PEOPLE
    ? `A Replay holds ${MAX_PEOPLE} people.`
    : null;
}

export function addPerson(content: Content, typed: string): Content {
  const bill =
    content.people.length > 0 ? content : withDefaultAudiences(asBill(content));
  return {
    ...bill,
    people: [...content.people, { id: newShortId(), name: personName(typed) }],
  };
}

export const renamePerson = (
  content: Content,
  id: string,
  typed: string,
): Content => ({
  ...content,
  people: content.people.map(person =>
    person.id === id ? { id, name: personName(typed) } : person,
  ),
});

/** No parts at all make a line nobody's. */
export function forParts(
  parts: Record<string, number | undefined>,
): Line['for'] {
  const entries = Object.entries(parts).flatMap(([id, number]) =>
    number ? [[id, number] as const] : [],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Who a line is for after a tap on a name. While it is for everyone, that person takes it alone. */
export const toggledFor = (
  line: Pick<Line, 'for'>,
  personId: string,
): Line['for'] =>
  forParts({ ...partsOf(line), [personId]: partsOf(line)[personId] ? 0 : 1 });

/** The labels of the lines that are this person's alone, which removing them leaves for nobody. */
export const linesOnlyFor = ({ lines }: Content, id: string): string[] =>
  lines.flatMap((line, index) =>
    Object.keys(partsOf(line)).join() === id ? labelOf(line, index) : [],
  );

export const removePerson = (content: Content, id: string): Content => ({
  ...content,
  people: content.people.filter(person => person.id !== id),
  paidBy: content.paidBy === id ? null : content.paidBy,
  lines: content.lines.map(line => ({
    ...line,
    for: partsOf(line)[id] ? forParts({ ...partsOf(line), [id]: 0 }) : line.for,
    paidBy: line.paidBy === id ? null : line.paidBy,
  })),
});

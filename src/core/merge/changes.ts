import { localizeFormula, type NumberStyle } from '../amount/style';
import { isEqual } from '../equal';
import {
  bind,
  byId,
  type BoundFormula,
  type BoundLine,
} from '../replay/binding';
import { answerIndex, labelOf, type Content, type Line } from '../replay/model';
import { memoize } from '../results/memoize';
import { audienceOf, presentLine, resultOf } from '../results/present';
import { counted, plainText } from '../text';
import { movedIds } from './order';

interface DescribedLine extends BoundLine {
  /** Its label, or "L2". */
  title: string;
  /** The formula with labels for references, which reads in any numbering. */
  wording(): string;
  result: string;
  audience: string;
  payer: string;
}

export const nameOf = (
  { people }: Content,
  id: string | null,
): string | undefined => people.find(person => person.id === id)?.name;

export const describeLines = memoize(
  (content, style: NumberStyle): DescribedLine[] => {
    const titles = new Map(
      content.lines.map((line, index) => [line.id, labelOf(line, index)]),
    );
    const wordFor = (part: BoundFormula['parts'][number]) =>
      typeof part === 'string'
        ? plainText(localizeFormula(part, style))
        : ` ${titles.get(part.id) ?? 'L0'} `;
    return bind(content.lines).map((line, index) => ({
      ...line,
      title: labelOf(line, index),
      result: resultOf(content, index, style),
      wording() {
        const { formula, result } = presentLine(content, index, style);
        return (
          (formula
            ? line.formula.parts.map(wordFor).join('').trim()
            : result) || 'empty'
        );
      },
      audience: audienceOf(line, content.people) ?? 'nobody',
      payer: nameOf(content, line.paidBy ?? content.paidBy) ?? 'nobody yet',
    }));
  },
);

export interface LineChange {
  tags: ('Added' | 'Changed' | 'Moved')[];
  /** What its label or formula was. */
  remark: string | null;
  oldResult: string | null;
  oldAudience: string | null;
}

interface Changes {
  /** One for each line of the later content. */
  lines: LineChange[];
  /** Each edit as a sentence, such as "Tiramisu: Cleo → Ben". Empty if there is none. */
  summary: string[];
}

const TYPE_NAMES = {
  amount: 'amount',
  unrounded: 'unrounded amount',
  number: 'number',
};

export const typeName = ({ type }: Pick<Line, 'type'>): string =>
  TYPE_NAMES[type];

const arrow = (subject: string, before: string, after: string) =>
  `${subject}: ${before} → ${after}`;

/** A sum that only follows an added or a removed line has not been edited itself. */
function formulaChanged(
  old: BoundLine,
  line: BoundLine,
  isInBoth: (id: string) => boolean,
): boolean {
  const lasting = ({ formula }: BoundLine) =>
    formula.terms?.filter(({ id }) => isInBoth(id)) ?? formula.meaning;
  return !isEqual(lasting(old), lasting(line));
}

function lineEdits(
  old: DescribedLine,
  line: DescribedLine,
  hasNewFormula: boolean,
): string[] {
  return [
    old.label !== line.label && `${old.title} is now called ${line.title}`,
    hasNewFormula && arrow(line.title, old.wording(), line.wording()),
    old.type !== line.type && arrow(line.title, typeName(old), typeName(line)),
    !isEqual(old.for, line.for) &&
      old.audience !== line.audience &&
      arrow(line.title, old.audience, line.audience),
    old.paidBy !== line.paidBy &&
      arrow(`${line.title}, paid by`, old.payer, line.payer),
  ].filter(edit => edit !== false);
}

/** The Replay's own fields in words, for saying what changed and what is to be chosen. */
export const describeFields = (content: Content) => ({
  name: { title: 'Name', text: `“${content.name}”` },
  kind: { title: 'Kind', text: content.kind },
  currency: {
    title: 'Currency',
    text: content.currency
      ? `${content.currency.code}, ${counted(
          content.currency.decimals,
          'decimal',
        )}`
      : 'none',
  },
  payer: {
    title: 'Paid by',
    text: nameOf(content, content.paidBy) ?? 'nobody yet',
  },
  answer: {
    title: 'The answer',
    text: content.answer
      ? labelOf(content.lines[answerIndex(content)]!, answerIndex(content))
      : 'the last line',
  },
});

function ownEdits(before: Content, after: Content): string[] {
  const [old, now] = [describeFields(before), describeFields(after)];
  const fields = {
    name: 'name',
    kind: 'kind',
    currency: 'currency',
    paidBy: 'payer',
    answer: 'answer',
  } as const;
  return [
    ...before.people.flatMap(({ id, name }) =>
      nameOf(after, id) ? [] : `Removed ${name}`,
    ),
    ...after.people.flatMap(({ id, name }) => {
      const was = nameOf(before, id);
      return was === name
        ? []
        : was
        ? `${was} is now called ${name}`
        : `Added ${name}`;
    }),
    ...Object.entries(fields).flatMap(([key, field]) =>
      isEqual(Reflect.get(before, key), Reflect.get(after, key))
        ? []
        : arrow(now[field].title, old[field].text, now[field].text),
    ),
  ];
}

/** Compares by line identity, so that renumbering is no change. */
export function compareContents(
  before: Content,
  after: Content,
  style: NumberStyle,
): Changes {
  const oldLines = byId(describeLines(before, style));
  const newLines = byId(describeLines(after, style));
  const moved = movedIds([...oldLines.keys()], [...newLines.keys()]);
  const summary: string[] = [];
  const lines = [...newLines.values()].map((line): LineChange => {
    const old = oldLines.get(line.id);
    if (!old) {
      summary.push(
        `Added ${line.title} ${line.result}${
          line.for && after.people.length > 0 ? ` (${line.audience})` : ''
        }`.trim(),
      );
      return {
        tags: ['Added'],
        remark: null,
        oldResult: null,
        oldAudience: null,
      };
    }
    const hasNewFormula = formulaChanged(
      old,
      line,
      id => oldLines.has(id) && newLines.has(id),
    );
    const edits = lineEdits(old, line, hasNewFormula);
    summary.push(
      ...edits,
      ...(moved.has(line.id) ? [`Moved ${line.title}`] : []),
    );
    const former = [
      old.label !== line.label && `“${old.label}”`,
      hasNewFormula && old.wording() !== old.result && old.wording(),
    ].filter(Boolean);
    return {
      tags: [
        ...(edits.length > 0 ? (['Changed'] as const) : []),
        ...(moved.has(line.id) ? (['Moved'] as const) : []),
      ],
      remark: former.length > 0 ? `Was ${former.join(', ')}` : null,
      oldResult: old.result === line.result ? null : old.result,
      oldAudience:
        isEqual(old.for, line.for) || old.audience === line.audience
          ? null
          : old.audience,
    };
  });
  const removed = [...oldLines.values()].flatMap(({ id, title, result }) =>
    newLines.has(id) ? [] : `Removed ${title} ${result}`.trim(),
  );
  return {
    lines,
    summary: [...summary, ...removed, ...ownEdits(before, after)],
  };
}

import { addPerson } from '../bill/people';
import { describeConversion, labelWith } from '../convert/conversion';
import type { Term } from '../display/terms';
import { standInName } from '../editing/names';
import { isOneOperand } from '../formula/structure';
import type { TapeEntry } from '../tape/tape';
import { clip } from '../text';
import { sumOfLines } from './binding';
import {
  contentOf,
  MAX_LABEL,
  MAX_NAME,
  newContent,
  newLine,
  titleOf,
  type Content,
  type Line,
} from './model';

/** A new Replay's lines are numbered, for ids that are positions take no room in a link. */
const numbered = (lines: Partial<Line>[]): Line[] =>
  lines.map((fields, index) => newLine({ ...fields, id: String(index + 1) }));

const NAMES = {
  blank: 'Replay',
  tip: 'Bill split',
  items: 'Split by item',
  trip: 'Trip',
  quote: 'Quote',
};

/** Whether a Replay is still called what it was when it was started. */
export const isUnnamed = (content: Pick<Content, 'name'>): boolean =>
  Object.values(NAMES).includes(titleOf(content));

export const blankTemplate = (): Content =>
  newContent({ name: NAMES.blank, lines: numbered([{}]) });

const billOf = (name: string, lines: Partial<Line>[]): Content =>
  newContent({
    name,
    kind: 'bill',
    lines: numbered(lines.map(line => ({ type: 'amount', ...line }))),
  });

/** The shares are checked against the total, so it stays the answer whatever is added below it. */
const withTotalAsAnswer = (content: Content): Content => ({
  ...content,
  answer: String(content.lines.length),
});

export const itemsTemplate = (tipPercent = 0, people = 0): Content =>
  Array.from({ length: people }, (_, index) => standInName(index)).reduce(
    addPerson,
    withTotalAsAnswer(
      billOf(NAMES.items, [
        {},
        { label: 'Subtotal', formula: 'L1' },
        { label: 'Tip', formula: `L2×${tipPercent}%` },
        { label: 'Total', formula: 'L2+L3' },
      ]),
    ),
  );

export const tripTemplate = (): Content =>
  withTotalAsAnswer(
    billOf(NAMES.trip, [{}, { label: 'Total', formula: 'L1' }]),
  );

export const quoteTemplate = (): Content =>
  billOf(NAMES.quote, [
    {},
    { label: 'Subtotal', formula: 'L1' },
    { label: 'Discount', formula: '−L2×0%' },
    { label: 'Net', formula: 'L2+L3' },
    { label: 'VAT rate', formula: '0%' },
    { label: 'VAT', formula: 'L4×L5' },
    { label: 'Total', formula: 'L4+L6' },
  ]);

/** Its results equal those of the Tip screen, which rounds nothing on the way. */
export const tipTemplate = (
  bill: string,
  tipPercent: number,
  people: number,
): Content =>
  newContent({
    name: NAMES.tip,
    kind: 'bill',
    lines: numbered([
      { label: 'Bill', formula: bill.replace(/\.$/, ''), type: 'amount' },
      { label: 'Tip', formula: `L1×${tipPercent}%`, type: 'unrounded' },
      { label: 'Total', formula: 'L1+L2', type: 'unrounded' },
      { label: 'People', formula: String(people) },
      { label: 'Per person', formula: 'L3/L4', type: 'amount' },
    ]),
  });

/** A lone percentage was a hundredth where it came from, and must not become a share of a sum. */
const asHundredth = (formula: string) =>
  formula.endsWith('%') && isOneOperand(formula.replace(/^−/, ''))
    ? `(${formula})`
    : formula;

/** One line an entry, oldest first, and a total if there are several. */
export function fromTape(newestFirst: TapeEntry[]): Content {
  const entries = newestFirst
    .map(({ note, expression, conversion }) => ({
      label: conversion
        ? labelWith(note ?? '', describeConversion(conversion))
        : clip(note ?? '', MAX_LABEL),
      formula: asHundredth(expression),
    }))
    .reverse();
  const sum = {
    label: 'Total',
    formula: sumOfLines(entries.map((_, index) => index + 1)),
  };
  return newContent({
    lines: numbered(entries.length > 1 ? [...entries, sum] : entries),
  });
}

/** One line a term, and their total. */
export function fromTerms(terms: Term[]): Content {
  let summed: number[] = [];
  const lines = terms.map(({ text, kind }, index) => {
    const above = `(${sumOfLines(summed)})`;
    const signed = text.replace(/^\+/, '');
    summed = kind === 'step' ? [index + 1] : [...summed, index + 1];
    if (kind === 'step') {
      return { formula: above + text };
    }
    return {
      formula: kind === 'share' ? `${above}×${signed}` : asHundredth(signed),
    };
  });
  return newContent({
    lines: numbered([
      ...lines,
      { label: 'Total', formula: sumOfLines(summed) },
    ]),
  });
}

const COPY = ' copy';

export const copyOf = (content: Content): Content => ({
  ...contentOf(content),
  name: clip(titleOf(content), MAX_NAME - COPY.length) + COPY,
});

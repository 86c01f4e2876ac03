import * as v from 'valibot';
import { linkTo, newReplay } from '../library/replay';
import { encodeFragment } from '../link/encode';
import { payloadOf } from '../link/packing';
import { contentSchema, type Content, type Line } from '../replay/model';
import { figuresOf } from '../results/figures';
import { solveContent } from '../results/solveContent';
import { currencyOf } from './currencies';
import { peopleWithShares, settle } from './settlement';

/** A bill as plain data, with people by name. */
export interface PlainBill {
  name: string;
  currency?: string;
  people?: string[];
  paidBy?: string;
  lines: {
    label: string;
    formula: string;
    type?: 'amount' | 'number';
    for?: Line['for'];
    paidBy?: string;
  }[];
}

/** Throws if the bill passes a limit, or names a person or a currency that is not there. */
export function contentOfBill({
  name,
  currency,
  people = [],
  paidBy,
  lines,
}: PlainBill): Content {
  const idOf = (person: string) =>
    people.includes(person) ? String(people.indexOf(person) + 1) : '';
  return v.parse(contentSchema, {
    name,
    kind: 'bill',
    currency: currency ? currencyOf(currency) ?? undefined : null,
    people: people.map((person, index) => ({
      id: String(index + 1),
      name: person,
    })),
    paidBy: paidBy ? idOf(paidBy) : null,
    answer: null,
    lines: lines.map((line, index) => ({
      id: String(index + 1),
      label: line.label,
      formula: line.formula,
      type: line.type ?? 'amount',
      for:
        line.for && typeof line.for === 'object'
          ? Object.fromEntries(
              Object.entries(line.for).map(([person, parts]) => [
                idOf(person),
                parts,
              ]),
            )
          : line.for ?? null,
      paidBy: line.paidBy ? idOf(line.paidBy) : null,
    })),
  });
}

/** Each line's result with a dot and no grouping, or its error word. */
export function plainResults(content: Content): string[] {
  const figures = figuresOf(content);
  return solveContent(content).map(({ outcome }, index) =>
    outcome.ok ? figures[index]!.shown : outcome.error,
  );
}

export function workOut(bill: PlainBill) {
  const content = contentOfBill(bill);
  const settlement = settle(content);
  const people = peopleWithShares(content);
  return {
    results: plainResults(content),
    shares: settlement?.ok
      ? Object.fromEntries(people.map(({ name, share }) => [name, share]))
      : null,
    transfers: people.flatMap(({ name, pays }) =>
      pays.flatMap(({ to, amount }) =>
        to ? { from: name, to: to.name, amount } : [],
      ),
    ),
    difference: settlement?.ok ? settlement.difference : null,
  };
}

/** The fragment of a new Replay. */
export const linkFor = (bill: PlainBill): string =>
  encodeFragment(payloadOf(linkTo(newReplay(contentOfBill(bill)))));

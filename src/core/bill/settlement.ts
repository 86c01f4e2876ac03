import { formatUnits } from '../number/format';
import {
  answerIndex,
  decimalsOf,
  type Content,
  type Line,
  type Person,
} from '../replay/model';
import { sumTerms } from '../replay/shapes';
import { createCounter } from '../results/counts';
import { memoize } from '../results/memoize';
import {
  isMoney,
  solveContent,
  unitsOf,
  valueOf,
} from '../results/solveContent';
import { chargesOf, type Charge } from './charges';
import { sharesOf, total } from './shares';
import { transfersOf } from './transfers';

/** Amounts here have a dot and no grouping. */
export interface PersonShare extends Person {
  share: string;
  /** What they have yet to pay, or their own share if they owe nothing. */
  headline: string;
  owes: boolean;
  /** What they paid, or null if nothing. */
  paid: string | null;
  /** `to` is null for the part of a bill that nobody has paid yet. */
  pays: { to: Person | null; amount: string }[];
  /** What the others pay them, or null if nothing. */
  getsBack: string | null;
}

type Settlement =
  | {
      ok: false;
      /** The index of a line that is for someone and has no result. */
      failedLine: number;
    }
  | {
      ok: true;
      people: readonly PersonShare[];
      /** The answer less the shares. Null if the answer is no amount. */
      difference: string | null;
      addsUp: boolean;
      /** The indexes of the lines that the answer counts and nobody is charged for. */
      forNobody: number[];
      /** Of the sums that are for someone, although a line in them is too. */
      sharedTwice: number[];
      /** Of the lines that have no payer, where others have one. */
      unpaid: number[];
    };

/** The amounts that the answer adds up, short of those that are for someone. */
function uncharged(content: Content): number[] {
  const solved = solveContent(content);
  const reached = new Set([answerIndex(content)]);
  const found: number[] = [];
  reached.forEach(index => {
    const [line, result] = [content.lines[index], solved[index]];
    if (line && result && !line.for) {
      const terms = sumTerms(result.tokens);
      terms?.forEach(term => reached.add(term.line - 1));
      if (!terms && valueOf(result)) {
        found.push(index);
      }
    }
  });
  return found.sort((a, b) => a - b);
}

function chargedTwice(content: Content, charges: Charge[]): number[] {
  const countsIn = createCounter(solveContent(content));
  const indexes = charges.map(({ index }) => index);
  return indexes.filter(sum =>
    indexes.some(index => index !== sum && countsIn(sum)[index]),
  );
}

/** Who owes what. Null for a Replay without people. */
export const settle = memoize((content): Settlement | null => {
  const { people } = content;
  if (people.length === 0) {
    return null;
  }
  const solved = solveContent(content);
  const charges = chargesOf(content);
  const failed = charges.find(({ index }) => !solved[index]?.outcome.ok);
  if (failed) {
    return { ok: false, failedLine: failed.index };
  }
  const text = (units: bigint) => formatUnits(units, decimalsOf(content));
  const shares = sharesOf(charges, people);
  const payerOf = (line: Line) => line.paidBy ?? content.paidBy;
  const sums = new Map<string | null, bigint>();
  const paidBy = (id: string | null) => sums.get(id) ?? 0n;
  for (const { line, units } of charges) {
    sums.set(payerOf(line), paidBy(payerOf(line)) + units);
  }
  // The last place stands for nobody yet.
  const paid = [...people.map(({ id }) => id), null].map(paidBy);
  const balances = paid.map((units, person) => units - (shares[person] ?? 0n));
  const hasPayers = charges.some(({ line }) => payerOf(line));
  const transfers = hasPayers ? transfersOf(balances) : [];

  const at = answerIndex(content);
  const answer = isMoney(content.lines[at]!, solved[at]!)
    ? valueOf(solved[at])
    : null;
  const difference = answer && unitsOf(answer, content) - total(shares);
  return {
    ok: true,
    people: people.map((person, index) => {
      const owes = balances[index]! < 0n;
      return {
        ...person,
        share: text(shares[index]!),
        headline: text(owes ? -balances[index]! : shares[index]!),
        owes,
        paid: paid[index] ? text(paid[index]) : null,
        pays: transfers.flatMap(({ from, to, units }) =>
          from === index ? { to: people[to] ?? null, amount: text(units) } : [],
        ),
        getsBack:
          hasPayers && balances[index]! > 0n ? text(balances[index]!) : null,
      };
    }),
    difference: difference === null ? null : text(difference),
    addsUp: difference === 0n,
    forNobody: difference ? uncharged(content) : [],
    sharedTwice: difference ? chargedTwice(content, charges) : [],
    unpaid: charges.flatMap(({ index, line, units }) =>
      hasPayers && units && !payerOf(line) ? index : [],
    ),
  };
});

/** Nobody, while there are no shares. */
export function peopleWithShares(content: Content): readonly PersonShare[] {
  const settlement = settle(content);
  return settlement?.ok ? settlement.people : [];
}

export const debtorsFirst = (content: Content): PersonShare[] =>
  [...peopleWithShares(content)].sort(
    (a, b) => Number(b.owes) - Number(a.owes),
  );

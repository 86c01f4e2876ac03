import { localize, type NumberStyle } from '../../src/core/amount/style';
import { explainShare, settlingRows } from '../../src/core/bill/explanation';
import { peopleWithShares, settle } from '../../src/core/bill/settlement';
import {
  answerOf,
  checksOf,
  currencyMarks,
  personCaption,
  withCurrency,
} from '../../src/core/bill/wording';
import { nameOf } from '../../src/core/merge/changes';
import { byId } from '../../src/core/replay/binding';
import type { Content } from '../../src/core/replay/model';
import { hasSum } from '../../src/core/results/marks';
import { solveContent } from '../../src/core/results/solveContent';
import type { Row } from './rows';

export interface PersonRow {
  name: string;
  caption: string;
  /** Each payment, for someone who makes several. */
  payments: string;
  amount: string;
  marks: string[];
  was: string;
  /** Labels with amounts: their part of each line, then how that is settled. */
  explain(): [string, string][][];
}

/** The answer, who pays whom, and what was checked. Absent text is empty. */
export interface Summary {
  label: string;
  caption: string;
  result: string;
  was: string;
  people: PersonRow[];
  passed: string;
  problems: string[];
  /** There are shares, and they do not come to the answer. */
  hasGap: boolean;
}

const sharesById = (content: Content) => byId(peopleWithShares(content));

/** Those who owe come first, in an order that no edit changes. */
function peopleOf(content: Content, before: Content, style: NumberStyle) {
  const [shares, oldShares] = [sharesById(content), sharesById(before)];
  const rank = (id: string) => Number(!oldShares.get(id)?.owes);
  const shown = (amount: string) => localize(amount, style);
  return [...content.people]
    .sort((a, b) => rank(a.id) - rank(b.id))
    .map(({ id, name }): PersonRow => {
      const [share, old] = [shares.get(id), oldShares.get(id)];
      const payments = (share?.pays ?? []).map(
        ({ to, amount }) =>
          `${withCurrency(shown(amount), content.currency, style)} ${
            to ? `to ${to.name}` : 'not paid yet'
          }`,
      );
      return {
        name,
        caption: share ? personCaption(share) : name,
        payments: payments.length > 1 ? payments.join(', ') : '',
        amount: share ? shown(share.headline) : '—',
        marks: currencyMarks(share ? content.currency : null, style),
        // A debt and an own share are not two values of one thing.
        was:
          old && old.owes === share?.owes && old.headline !== share.headline
            ? shown(old.headline)
            : '',
        explain: () =>
          (share
            ? [explainShare(content, id, style), settlingRows(share)]
            : []
          ).map(rows => rows.map(row => [row.label, shown(row.amount)])),
      };
    });
}

export function summaryOf(
  content: Content,
  before: Content,
  answer: Row,
  style: NumberStyle,
): Summary {
  const { label, result } = answerOf(content, style);
  const { lines, paidBy } = content;
  const { passed, problems } = checksOf(content, style);
  const failed = solveContent(content).flatMap(({ outcome }, index) =>
    outcome.ok || outcome.error === '—' ? [] : lines[index]!.label,
  );
  const payer = nameOf(content, paidBy);
  const hasOnePayer = lines.every(
    line => !line.paidBy || line.paidBy === paidBy,
  );
  const settlement = settle(content);
  if (failed.length > 0 && settlement?.ok !== false) {
    problems.push(`No result: ${failed.join(', ')}.`);
  }
  const isComplete = problems.length === 0 && hasSum(content);
  return {
    label,
    caption: payer && hasOnePayer ? `Paid by ${payer}` : answer.note,
    result,
    was: answer.was,
    people: peopleOf(content, before, style),
    passed:
      passed ?? (isComplete ? 'Nothing is left out or counted twice.' : ''),
    problems,
    hasGap: !!(settlement?.ok && settlement.difference && !settlement.addsUp),
  };
}

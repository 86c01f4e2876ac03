import { localize, type NumberStyle } from '../amount/style';
import {
  answerIndex,
  labelOf,
  type Content,
  type Currency,
} from '../replay/model';
import { MARKS, marksOf } from '../results/marks';
import { presentLine } from '../results/present';
import { settle, type PersonShare } from './settlement';

export const CURRENCY_SIGNS: Partial<Record<string, string>> = {
  EUR: '€',
  USD: '$',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  KRW: '₩',
};

/** What stands before and after an amount: "€" and "", or "" and " €". */
export function currencyMarks(
  currency: Currency | null,
  style: NumberStyle,
): [before: string, after: string] {
  if (!currency) {
    return ['', ''];
  }
  const symbol = CURRENCY_SIGNS[currency.code];
  return style.decimal === ','
    ? ['', `\u00a0${symbol ?? currency.code}`]
    : [symbol ?? `${currency.code}\u00a0`, ''];
}

/** A localized amount with its currency: "−€15.00". */
export function withCurrency(
  shown: string,
  currency: Currency | null,
  style: NumberStyle,
): string {
  const [before, after] = currencyMarks(currency, style);
  return shown.replace(/^−?/, sign => sign + before) + after;
}

/** The line that heads the viewer, the list row and the message. */
export function answerOf(
  content: Content,
  style: NumberStyle,
): { label: string; result: string; failed: boolean } {
  const index = answerIndex(content);
  const { result, isMoney: money, failed } = presentLine(content, index, style);
  return {
    label: labelOf(content.lines[index]!, index),
    result:
      money && result && !failed
        ? withCurrency(result, content.currency, style)
        : result,
    failed,
  };
}

/** "Ben pays Ana", "Ben owes" or "Ana’s own share", to stand beside their headline. */
export function personCaption({ name, owes, pays, paid }: PersonShare): string {
  const payees = pays.flatMap(({ to }) => to?.name ?? []);
  if (!owes) {
    return paid ? `${name}’s own share` : `${name}’s share`;
  }
  return payees.length > 0 && payees.length === pays.length
    ? `${name} pays ${payees.join(' and ')}`
    : `${name} owes`;
}

/** What was checked, and each thing that a reader should know to be amiss. */
export function checksOf(
  content: Content,
  style: NumberStyle,
): { passed: string | null; problems: string[] } {
  const settlement = settle(content);
  const names = (indexes: number[]) =>
    indexes.map(index => labelOf(content.lines[index]!, index)).join(', ');
  const listed = (words: string, indexes: number[]) =>
    indexes.length > 0 ? [`${words}: ${names(indexes)}.`] : [];
  const marks = marksOf(content);
  const problems = Object.entries(MARKS).flatMap(([mark, words]) =>
    listed(
      words,
      [...marks.keys()].filter(index => marks[index] === mark),
    ),
  );
  const answer = names([answerIndex(content)]);
  if (settlement?.ok) {
    const { difference, addsUp, forNobody, sharedTwice, unpaid } = settlement;
    problems.push(...listed('Not paid by anyone yet', unpaid));
    if (difference && !addsUp) {
      const gap = withCurrency(
        localize(difference.replace('-', ''), style),
        content.currency,
        style,
      );
      const direction = difference.startsWith('-') ? 'more' : 'less';
      problems.unshift(
        `The shares come to ${gap} ${direction} than ${answer}.`,
        ...listed('For nobody', forNobody),
        ...listed('Shared as well as the lines in it', sharedTwice),
      );
    }
  } else if (settlement) {
    const failed = names([settlement.failedLine]);
    problems.unshift(`There are no shares until ${failed} has a result.`);
  }
  return {
    passed:
      settlement?.ok && settlement.addsUp
        ? `The shares add up to ${answer}.`
        : null,
    problems,
  };
}

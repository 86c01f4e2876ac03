import { localize, type NumberStyle } from '../amount/style';
import { MARKS, marksOf } from '../replay/marks';
import {
  answerIndex,
  labelOf,
  type Content,
  type Currency,
} from '../replay/model';
import { presentLines } from '../replay/present';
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
  const {
    result,
    isMoney: money,
    failed,
  } = presentLines(content, style)[index]!;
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
  const marks = marksOf(content);
  const problems = Object.entries(MARKS).flatMap(([mark, words]) => {
    const marked = [...marks.keys()].filter(index => marks[index] === mark);
    return marked.length > 0 ? `${words}: ${names(marked)}.` : [];
  });
  const answer = names([answerIndex(content)]);
  if (settlement && !settlement.ok) {
    problems.unshift(
      `There are no shares until ${names([
        settlement.failedLine,
      ])} has a result.`,
    );
  } else if (settlement?.difference && !settlement.addsUp) {
    const { difference, forNobody } = settlement;
    const gap = withCurrency(
      localize(difference.replace('-', ''), style),
      content.currency,
      style,
    );
    problems.unshift(
      `The shares come to ${gap} ${
        difference.startsWith('-') ? 'more' : 'less'
      } than ${answer}.`,
      ...(forNobody.length > 0 ? [`For nobody: ${names(forNobody)}.`] : []),
    );
  }
  return {
    passed:
      settlement?.ok && settlement.addsUp
        ? `The shares add up to ${answer}.`
        : null,
    problems,
  };
}

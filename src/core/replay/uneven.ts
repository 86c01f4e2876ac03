import type { NumberStyle } from '../amount/style';
import { calculate } from '../formula/calculate';
import { readFormula } from '../formula/typed';
import { clip, oneLine } from '../text';
import { sumOfLines } from './binding';
import { MAX_LABEL, newLine, type Content } from './model';

export interface Extra {
  text: string;
  isPercent: boolean;
}

/** The "Split unevenly" form, as typed. */
export interface UnevenForm {
  people: { name: string; order: string }[];
  tax: Extra;
  tip: Extra;
}

export const blankUnevenForm: UnevenForm = {
  people: [
    { name: '', order: '' },
    { name: '', order: '' },
  ],
  tax: { text: '', isPercent: false },
  tip: { text: '', isPercent: true },
};

const readField = (text: string, style: NumberStyle) =>
  readFormula(text.trim(), style.decimal) || '0';

/** Why a field of the form cannot be used, or null. */
export function fieldProblem(text: string, style: NumberStyle): string | null {
  const result = calculate(readField(text, style));
  return result.ok ? null : result.cause;
}

/** Why the form as a whole cannot be used, or null. */
export function formProblem(
  form: UnevenForm,
  style: NumberStyle,
): string | null {
  const orders = form.people.map(person => person.order);
  const fields = [...orders, form.tax.text, form.tip.text];
  if (fields.some(text => fieldProblem(text, style))) {
    return 'Correct the marked amounts.';
  }
  const sum = calculate(
    orders.map(text => `(${readField(text, style)})`).join('+'),
  );
  return sum.ok && sum.text !== '0' ? null : 'Enter what people ordered.';
}

function extraFormula(extra: Extra, subtotal: number, style: NumberStyle) {
  const typed = readField(extra.text, style);
  const amount = typed.replace(/\s*%$/, '');
  const rate = /^[\d.]+$/.test(amount) ? amount : `(${amount})`;
  return extra.isPercent || amount !== typed
    ? `cents(L${subtotal}×${rate}%)`
    : amount;
}

const range = (first: number, count: number) =>
  Array.from({ length: count }, (_, offset) => first + offset);

/**
 * Each share is the rounded cost of all orders so far, less the shares before
 * it. So every share is within a cent of its exact value, and together they
 * make the total, whichever number is edited.
 */
export function fromUnevenForm(form: UnevenForm, style: NumberStyle): Content {
  const count = form.people.length;
  const subtotal = count + 1;
  const factor = count + 5;
  const orders = sumOfLines(range(1, count));
  const people = form.people.map(({ name, order }, index) => ({
    name: oneLine(name).trim() || `Person ${index + 1}`,
    order: readField(order, style),
  }));
  const shares = people.map(({ name }, index) => {
    const soFar = index ? `(${sumOfLines(range(1, index + 1))})` : 'L1';
    const earlier = range(factor + 1, index).map(number => `−L${number}`);
    return newLine(
      `${clip(name, MAX_LABEL - ' pays'.length)} pays`,
      `cents(${soFar}×L${factor})${earlier.join('')}`,
    );
  });
  return {
    name: 'Uneven split',
    kind: 'bill',
    lines: [
      ...people.map(({ name, order }) => newLine(clip(name, MAX_LABEL), order)),
      newLine('Subtotal', orders),
      newLine('Tax', extraFormula(form.tax, subtotal, style)),
      newLine('Tip', extraFormula(form.tip, subtotal, style)),
      newLine('Total', sumOfLines(range(subtotal, 3))),
      newLine('Total ÷ orders', `L${factor - 1}/(${orders})`),
      ...shares,
    ],
  };
}

import { tokenize } from '../formula/tokens';

export interface NumberStyle {
  decimal: '.' | ',';
  /** Stands between groups of digits; '' where the region does not group. */
  group: string;
  /** Groups of two before the last three digits: 12,34,567. */
  indian?: boolean;
  /** Four digits stay together, as in Spain and Poland: 1234 but 12.345. */
  plainThousands?: boolean;
}

const MARK = /[.,'’\s]/g;

/** How a locale writes numbers; without one, how the device does. */
export function deviceNumberStyle(locale?: string): NumberStyle {
  const formatter = new Intl.NumberFormat(locale, { numberingSystem: 'latn' });
  const sample = formatter.format(1234567.5);
  const marks = sample.match(MARK) ?? [];
  return {
    decimal: marks.pop() === ',' ? ',' : '.',
    group: marks[0] ?? '',
    indian: sample.search(MARK) === 2,
    plainThousands: formatter.format(1234).search(MARK) < 0,
  };
}

function grouped(whole: string, style: NumberStyle): string {
  if (whole.length <= (style.plainThousands ? 4 : 3)) {
    return whole;
  }
  const size = style.indian ? 2 : 3;
  const groups = [whole.slice(-3)];
  for (let end = whole.length - 3; end > 0; end -= size) {
    groups.push(whole.slice(Math.max(0, end - size), end));
  }
  return groups.reverse().join(style.group);
}

/** For copying and for input fields: the local mark and an ASCII minus. */
export const ungrouped = (numberText: string, style: NumberStyle): string =>
  numberText.replace('.', style.decimal).replace(/−/g, '-');

/** For reading: grouped, with the local mark and a true minus. */
export function localize(numberText: string, style: NumberStyle): string {
  const parts = /^([-−]?)(\d*)([^]*)/.exec(numberText)!;
  const rest = parts[3]!.replace('.', style.decimal).replace('-', '−');
  return (parts[1] && '−') + grouped(parts[2]!, style) + rest;
}

/** Localizes each number of a text, and leaves the rest as written. */
export function localizeFormula(
  formula: string,
  style: NumberStyle,
  tokens = tokenize(formula),
): string {
  let shown = '';
  let copied = 0;
  for (const { kind, text, start, end } of tokens) {
    if (kind === 'number') {
      shown += formula.slice(copied, start) + localize(text, style);
      copied = end;
    }
  }
  return shown + formula.slice(copied);
}

import type { NumberStyle } from './style';

/** The style with the separators that the system names. Those of other digits, such as Arabic ones, change nothing. */
export function withSeparators(
  style: NumberStyle,
  system: { decimalSeparator: string; groupingSeparator: string },
): NumberStyle {
  const { decimalSeparator: decimal, groupingSeparator } = system;
  if (decimal !== '.' && decimal !== ',') {
    return style;
  }
  const group = groupingSeparator === decimal ? '' : groupingSeparator;
  // The language's way of grouping says nothing about another region's.
  return decimal === style.decimal ? { ...style, group } : { decimal, group };
}

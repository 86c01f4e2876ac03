import { localize, type NumberStyle } from '../amount/style';
import { formatUnits } from '../number/format';
import { roundToDecimals } from '../number/ratio';
import { decimalsOf, labelOf, type Content } from '../replay/model';
import { chargesOf } from './charges';
import type { PersonShare } from './settlement';
import { sharesOf, total, weightsOf } from './shares';

/** One row of why a person's share is what it is, in the reader's numbers. */
interface ShareRow {
  /** "Wine, 38.00 ÷ 3". */
  label: string;
  /** With a dot and no grouping. */
  amount: string;
}

/** A person's part of each line, and a last row of rounding if they need it to add up. */
export function explainShare(
  content: Content,
  personId: string,
  style: NumberStyle,
): ShareRow[] {
  const person = content.people.findIndex(({ id }) => id === personId);
  const charges = chargesOf(content);
  const weights = weightsOf(charges, content.people);
  const text = (units: bigint) => formatUnits(units, decimalsOf(content));
  const rows = charges.flatMap(({ line, index, units }, at) => {
    const [own, whole] = [weights[at]![person] ?? 0n, total(weights[at]!)];
    const fraction = `${localize(text(units), style)}${
      own > 1n ? ` × ${own}` : ''
    } ÷ ${whole}`;
    const how =
      line.for === 'proportion' ? 'in proportion' : own !== whole && fraction;
    return own === 0n || units === 0n
      ? []
      : {
          label: [labelOf(line, index), how].filter(Boolean).join(', '),
          units: roundToDecimals({ num: units * own, den: whole }, 0).num,
        };
  });
  const rounding =
    (sharesOf(charges, content.people)[person] ?? 0n) -
    total(rows.map(row => row.units));
  return [
    ...rows,
    ...(rounding ? [{ label: 'Rounding', units: rounding }] : []),
  ].map(({ label, units }) => ({ label, amount: text(units) }));
}

/** What follows the reasons for someone who has paid, or who pays several people. */
export function settlingRows({
  share,
  paid,
  pays,
  getsBack,
}: PersonShare): ShareRow[] {
  const payments = pays.map(({ to, amount }) => ({
    label: to ? `To ${to.name}` : 'Not paid by anyone yet',
    amount,
  }));
  return [
    ...(paid
      ? [
          { label: 'Share', amount: share },
          { label: 'Paid already', amount: paid },
        ]
      : []),
    ...(paid || payments.length > 1 ? payments : []),
    ...(getsBack ? [{ label: 'Gets back', amount: getsBack }] : []),
  ];
}

import * as v from 'valibot';
import { personName } from '../core/bill/people';
import { asOneOperand } from '../core/formula/structure';
import { readFormula } from '../core/formula/typed';
import { sumOfLines } from '../core/replay/binding';
import {
  MAX_LABEL,
  newContent,
  newLine,
  type Content,
  type Line,
} from '../core/replay/model';
import { clip, oneLine } from '../core/text';
import { defineRepository } from './repository';

const extra = v.object({ text: v.string(), isPercent: v.boolean() });

const form = v.object({
  people: v.array(v.object({ name: v.string(), order: v.string() })),
  tax: extra,
  tip: extra,
});

/** The "Split unevenly" form that version 1 stored. */
export const unevenFormRepository = defineRepository('uneven', form);

/** What was typed into that form, as a bill with people. Null if nothing was. */
export function billOfUnevenForm(
  { people: guests, tax, tip }: v.InferOutput<typeof form>,
  decimalMark: string,
): Content | null {
  if (
    ![
      tax.text,
      tip.text,
      ...guests.flatMap(({ name, order }) => [name, order]),
    ].some(text => text.trim())
  ) {
    return null;
  }
  const people = guests.map(({ name }, index) => ({
    id: String(index + 1),
    name: personName(name) || `Person ${index + 1}`,
  }));
  const subtotal = people.length + 1;
  const onTop = ({ text, isPercent }: typeof tax) => {
    const typed = readFormula(text.trim(), decimalMark) || '0';
    const amount = typed.replace(/\s*%$/, '');
    return isPercent || amount !== typed
      ? `L${subtotal}×${asOneOperand(amount)}%`
      : amount;
  };
  const lines: Partial<Line>[] = [
    ...people.map(({ id, name }, index) => ({
      label: clip(oneLine(guests[index]!.name).trim(), MAX_LABEL) || name,
      formula: readFormula(guests[index]!.order.trim(), decimalMark),
      for: { [id]: 1 },
    })),
    {
      label: 'Subtotal',
      formula: sumOfLines(people.map((_, index) => index + 1)),
    },
    { label: 'Tax', formula: onTop(tax), for: 'proportion' },
    { label: 'Tip', formula: onTop(tip), for: 'proportion' },
    {
      label: 'Total',
      formula: sumOfLines([subtotal, subtotal + 1, subtotal + 2]),
    },
  ];
  return newContent({
    name: 'Uneven split',
    kind: 'bill',
    people,
    lines: lines.map(line => newLine({ ...line, type: 'amount' })),
  });
}

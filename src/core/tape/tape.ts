import * as v from 'valibot';
import { asOperand, parseAmount } from '../amount/parse';
import { localize, type NumberStyle } from '../amount/style';
import { localDay } from '../calendar';
import { conversionSchema } from '../convert/conversion';
import { BREAK, wrappable } from '../display/spans';
import { calculate, type Calculation } from '../formula/calculate';
import { count, decimal, moment } from '../schema';

export const TAPE_LENGTH = 100;
export const MAX_NOTE = 80;

export const tapeEntrySchema = v.object({
  id: v.string(),
  /** Insertion order, which a change of the clock cannot disturb. */
  position: count,
  createdAt: moment,
  expression: v.string(),
  result: decimal,
  note: v.nullable(v.string()),
  conversion: v.optional(conversionSchema),
});

export type TapeEntry = v.InferOutput<typeof tapeEntrySchema>;

export const newestFirst = (entries: TapeEntry[]): TapeEntry[] =>
  [...entries].sort(
    (a, b) => b.position - a.position || (a.createdAt < b.createdAt ? 1 : -1),
  );

/** Adds the results as they are shown. */
export const subtotalOf = (entries: TapeEntry[]): Calculation =>
  calculate(entries.map(entry => asOperand(entry.result)).join('+') || '0');

const SIGNED_NUMBER = /^\(?(−?[\d.]+(?:E−?\d+)?)\)?$/;

/** The number as typed, if an entry is nothing else and so needs no `= result`. */
export function bareNumber({ expression, result }: TapeEntry): string | null {
  const number = SIGNED_NUMBER.exec(expression)?.[1];
  return number && parseAmount(number, '.') === parseAmount(result, '.')
    ? number
    : null;
}

/** The most tokens of a formula that name its entry. */
const NAMING_TOKENS = 11;

/** "2+3 = 5", in local numbers. A long formula is cut between two tokens. */
export function describeEntry(entry: TapeEntry, style: NumberStyle): string {
  const number = bareNumber(entry);
  const tokens = wrappable(entry.expression, style).split(BREAK);
  const start = tokens.slice(0, NAMING_TOKENS).join(BREAK);
  const more = tokens.length > NAMING_TOKENS ? '…' : '';
  return number
    ? localize(number, style)
    : `${start}${more} = ${localize(entry.result, style)}`;
}

interface TapeDay {
  day: string;
  entries: TapeEntry[];
}

/** One group a local calendar day, in the order of the entries. */
export function groupByDay(entries: TapeEntry[]): TapeDay[] {
  const days = new Map<string, TapeDay>();
  for (const entry of entries) {
    const day = localDay(entry.createdAt);
    const group = days.get(day) ?? { day, entries: [] };
    group.entries.push(entry);
    days.set(day, group);
  }
  return [...days.values()];
}

import { asOperand } from '../amount/parse';
import { localize, localizeFormula, type NumberStyle } from '../amount/style';
import { localDay } from '../calendar';
import { calculate, type Calculation } from '../formula/calculate';
import { fold } from '../words';

export const TAPE_LENGTH = 100;
export const MAX_NOTE = 80;

export interface TapeEntry {
  id: string;
  /** Insertion order, which a change of the clock cannot disturb. */
  position: number;
  createdAt: string;
  expression: string;
  result: string;
  note: string | null;
}

export const newestFirst = (entries: TapeEntry[]): TapeEntry[] =>
  [...entries].sort(
    (a, b) => b.position - a.position || (a.createdAt < b.createdAt ? 1 : -1),
  );

/** Adds numbers as they are shown. */
export const sumOf = (amounts: string[]): Calculation =>
  calculate(amounts.map(asOperand).join('+') || '0');

const foldFormula = (text: string) =>
  fold(text)
    .replace(/\s/g, '')
    .replace(/[*x]/g, '×')
    .replace(/\//g, '÷')
    .replace(/-/g, '−')
    .replace(/,/g, '.');

export function searchTape(
  entries: TapeEntry[],
  query: string,
  style: NumberStyle,
): TapeEntry[] {
  const words = fold(query).trim();
  const symbols = foldFormula(query);
  const holds = (text: string) => foldFormula(text).includes(symbols);
  return words === ''
    ? entries
    : entries.filter(
        ({ expression, result, note }) =>
          fold(note ?? '').includes(words) ||
          holds(`${expression}=${result}`) ||
          holds(
            `${localizeFormula(expression, style)}=${localize(result, style)}`,
          ),
      );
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

import * as v from 'valibot';
import { isEqual } from '../equal';
import { newShortId } from '../ids';
import { MAX_PEOPLE } from '../money/split';
import { count } from '../schema';

export const MAX_LINES = 50;
export const MAX_PARTS = 99;
/** No ISO 4217 currency has more. */
const MAX_DECIMALS = 4;
/** These are in code points. */
export const MAX_NAME = 60;
export const MAX_LABEL = 40;
export const MAX_PERSON_NAME = 20;

const textUpTo = (codePoints: number) =>
  v.pipe(v.string(), v.maxCodePoints(codePoints));

/** It lasts for as long as its line or person, on every device. */
const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][A-Za-z0-9.]{0,19}$/));

const lineSchema = v.object({
  id,
  label: textUpTo(MAX_LABEL),
  formula: v.string(),
  /** An `unrounded` amount is shown to the cent, and passes on its full value. */
  type: v.picklist(['amount', 'number', 'unrounded']),
  /** Parts by person's id, or null for nobody. */
  for: v.union([
    v.null(),
    v.picklist(['everyone', 'proportion']),
    v.pipe(
      v.record(id, v.pipe(count, v.minValue(1), v.maxValue(MAX_PARTS))),
      v.minEntries(1),
    ),
  ]),
  /** Null leaves it to the Replay's payer. */
  paidBy: v.nullable(id),
});

const personSchema = v.object({
  /** Too short to be the name of anything that every object has, for it is a key of `for`. */
  id: v.pipe(id, v.maxLength(6)),
  name: v.pipe(textUpTo(MAX_PERSON_NAME), v.nonEmpty()),
});

const currencySchema = v.object({
  code: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  decimals: v.pipe(count, v.maxValue(MAX_DECIMALS)),
});

/** What a person sees and edits. Results are derived, never stored. */
export const contentSchema = v.object({
  name: textUpTo(MAX_NAME),
  kind: v.picklist(['general', 'bill']),
  currency: v.nullable(currencySchema),
  people: v.pipe(v.array(personSchema), v.maxLength(MAX_PEOPLE)),
  paidBy: v.nullable(id),
  /** The id of the line that is the answer, or null for the last line. */
  answer: v.nullable(id),
  lines: v.pipe(v.array(lineSchema), v.minLength(1), v.maxLength(MAX_LINES)),
});

export type Line = v.InferOutput<typeof lineSchema>;
export type Person = v.InferOutput<typeof personSchema>;
export type Currency = v.InferOutput<typeof currencySchema>;
export type Content = v.InferOutput<typeof contentSchema>;

const CONTENT_FIELDS = Object.keys(contentSchema.entries) as (keyof Content)[];

export const contentOf = (source: Content): Content =>
  Object.fromEntries(
    CONTENT_FIELDS.map(field => [field, source[field]]),
  ) as Content;

export const sameContent = (a: Content, b: Content): boolean =>
  a === b || CONTENT_FIELDS.every(field => isEqual(a[field], b[field]));

export const newLine = (fields: Partial<Line> = {}): Line => ({
  id: newShortId(),
  label: '',
  formula: '',
  type: 'number',
  for: null,
  paidBy: null,
  ...fields,
});

export const newContent = (
  fields: Partial<Content> & Pick<Content, 'lines'>,
): Content => ({
  name: 'Replay',
  kind: 'general',
  currency: null,
  people: [],
  paidBy: null,
  answer: null,
  ...fields,
});

export const defaultType = ({ kind }: Pick<Content, 'kind'>): Line['type'] =>
  kind === 'bill' ? 'amount' : 'number';

export const decimalsOf = ({ currency }: Content): number =>
  currency?.decimals ?? 2;

export function answerIndex({ lines, answer }: Content): number {
  const chosen = lines.findIndex(line => line.id === answer);
  return chosen < 0 ? lines.length - 1 : chosen;
}

/** The parts of a line that is for some people. Any other line has none. */
export const partsOf = (line: Pick<Line, 'for'>): Record<string, number> =>
  line.for && typeof line.for === 'object' ? line.for : {};

export const titleOf = ({ name }: Pick<Content, 'name'>): string =>
  name.trim() || 'Replay';

/** "L2 Tip", for messages. */
export const nameLine = ({ label }: { label: string }, index: number): string =>
  `L${index + 1} ${label}`.trim();

/** "Tip", or "L2" if it has no label. */
export const labelOf = ({ label }: { label: string }, index: number): string =>
  label.trim() || `L${index + 1}`;

import * as v from 'valibot';

export const MAX_LINES = 50;
/** In code points, as is MAX_LABEL. */
export const MAX_NAME = 60;
export const MAX_LABEL = 40;

/** What a link carries. docs/link-format.md defines each key. */
export interface LinkPayload {
  v: 1;
  /** The name. */
  n: string;
  k: 'general' | 'bill';
  /** A label and a formula for each line. */
  l: [string, string][];
  /** The owner's revision that this is, or was edited from. */
  r?: number;
  /** The owner's Replay id. */
  i?: string;
  /** In a reply: each line's position in revision `r`, or its id if it is new. */
  o?: (number | string)[];
}

const textUpTo = (codePoints: number) =>
  v.pipe(v.string(), v.maxCodePoints(codePoints));

const ordinal = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const origin = v.union([
  v.pipe(ordinal, v.maxValue(MAX_LINES)),
  v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{6}$/)),
]);

export const payloadSchema: v.GenericSchema<unknown, LinkPayload> = v.pipe(
  v.object({
    v: v.literal(1),
    n: textUpTo(MAX_NAME),
    k: v.picklist(['general', 'bill']),
    l: v.pipe(
      v.array(v.strictTuple([textUpTo(MAX_LABEL), v.string()])),
      v.minLength(1),
      v.maxLength(MAX_LINES),
    ),
    r: v.optional(ordinal),
    i: v.optional(v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{10}$/))),
    o: v.optional(v.array(origin)),
  }),
  v.check(
    ({ l, o }) => !o || (o.length === l.length && new Set(o).size === o.length),
  ),
);

/** Any payload of a later version, whatever else it holds. */
export const newerPayloadSchema = v.object({
  v: v.pipe(v.number(), v.integer(), v.minValue(2)),
});

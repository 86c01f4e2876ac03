import * as v from 'valibot';
import { contentSchema, lineSchema, MAX_LINES } from '../replay/model';

const ordinal = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const origin = v.union([
  v.pipe(ordinal, v.maxValue(MAX_LINES)),
  v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{6}$/)),
]);

/** What a link carries. docs/link-format.md defines each key. */
export const payloadSchema = v.pipe(
  v.object({
    v: v.literal(1),
    n: contentSchema.entries.name,
    k: contentSchema.entries.kind,
    l: v.pipe(
      v.array(
        v.strictTuple([lineSchema.entries.label, lineSchema.entries.formula]),
      ),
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

export type LinkPayload = v.InferOutput<typeof payloadSchema>;

/** Any payload of a later version, whatever else it holds. */
export const newerPayloadSchema = v.object({
  v: v.pipe(v.number(), v.integer(), v.minValue(2)),
});

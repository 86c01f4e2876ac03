import * as v from 'valibot';
import { contentSchema, MAX_LINES } from '../replay/model';
import { count } from '../schema';
import { MAX_NOTE_LENGTH } from './link';

/** A link names at most this many of its ancestors, the latest ones. */
export const MAX_ANCESTORS = 32;

const { name, kind, lines } = contentSchema.entries;
const { label, formula } = lines.item.entries;

const ordinal = v.pipe(count, v.minValue(1));
const replayId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{10}$/));
const versionId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{1,16}$/));

// docs/link-format.md defines each key.

const basics = {
  n: name,
  k: kind,
  l: v.pipe(
    v.array(v.strictTuple([label, formula])),
    v.minLength(1),
    v.maxLength(MAX_LINES),
  ),
};

export const payload1Schema = v.pipe(
  v.object({
    v: v.literal(1),
    ...basics,
    r: v.optional(ordinal),
    i: v.optional(replayId),
    o: v.optional(
      v.array(
        v.union([
          v.pipe(ordinal, v.maxValue(MAX_LINES)),
          v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{6}$/)),
        ]),
      ),
    ),
  }),
  v.check(
    ({ l, o }) => !o || (o.length === l.length && new Set(o).size === o.length),
  ),
);

/** Limits and cross-references are checked on the content that this unpacks to. */
const packedSchema = v.strictObject({
  ...basics,
  t: v.optional(v.string()),
  c: v.optional(v.strictTuple([v.string(), v.number()])),
  p: v.optional(v.array(v.string())),
  f: v.optional(
    v.array(
      v.union([
        v.picklist([0, 'e', 'p']),
        v.array(v.union([ordinal, v.strictTuple([ordinal, v.number()])])),
      ]),
    ),
  ),
  b: v.optional(ordinal),
  y: v.optional(v.array(count)),
  s: v.optional(ordinal),
  d: v.optional(v.string()),
  q: v.optional(v.string()),
});

export const payload2Schema = v.strictObject({
  v: v.literal(2),
  ...packedSchema.entries,
  i: v.optional(replayId),
  h: v.optional(versionId),
  a: v.optional(v.pipe(v.array(versionId), v.maxLength(MAX_ANCESTORS))),
  o: v.optional(versionId),
  w: v.optional(packedSchema),
  m: v.optional(
    v.pipe(
      v.strictTuple([v.string(), v.string()]),
      v.check(note => Array.from(note.join('')).length <= MAX_NOTE_LENGTH),
    ),
  ),
});

export type PackedContent = v.InferOutput<typeof packedSchema>;
export type Payload1 = v.InferOutput<typeof payload1Schema>;
export type Payload2 = v.InferOutput<typeof payload2Schema>;
export type LinkPayload = Payload1 | Payload2;

/** A later version, or a key that this reader would have to drop. */
export const newerPayloadSchema = v.union([
  v.object({ v: v.pipe(v.number(), v.integer(), v.minValue(3)) }),
  v.pipe(
    v.looseObject({ v: v.literal(2) }),
    v.check(json =>
      Object.keys(json).some(key => !(key in payload2Schema.entries)),
    ),
  ),
]);

import * as v from 'valibot';
import { hashId } from '../ids';
import {
  contentSchema,
  defaultType,
  type Content,
  type Line,
} from '../replay/model';
import { plainText } from '../text';
import type { Link } from './link';
import { MAX_ANCESTORS, type PackedContent, type Payload2 } from './payload';

const TYPES = { a: 'amount', n: 'number', u: 'unrounded' } as const;
const GROUPS = { 0: null, e: 'everyone', p: 'proportion' } as const;

const positions = (list: unknown[]) =>
  list.map((_, index) => String(index + 1));

/** Ids that are just the positions are left out. */
function packIds(list: { id: string }[]): string | undefined {
  const ids = list.map(({ id }) => id).join(' ');
  return ids === positions(list).join(' ') ? undefined : ids;
}

function pack(content: Content): PackedContent {
  const { name, kind, currency, people, lines } = content;
  const positionOf = (id: string | null) =>
    people.findIndex(person => person.id === id) + 1;
  const column = <T>(
    isUsed: (line: Line) => unknown,
    cell: (line: Line) => T,
  ) => (lines.some(isUsed) ? lines.map(cell) : undefined);
  const packFor = (line: Line): NonNullable<PackedContent['f']>[number] => {
    if (typeof line.for === 'string') {
      return line.for === 'everyone' ? 'e' : 'p';
    }
    return line.for
      ? Object.entries(line.for)
          .map(([id, parts]): [number, number] => [positionOf(id), parts])
          .sort(([a], [b]) => a - b)
          .map(pair => (pair[1] === 1 ? pair[0] : pair))
      : 0;
  };
  return {
    n: name,
    k: kind,
    l: lines.map(({ label, formula }) => [label, formula]),
    t: column(
      line => line.type !== defaultType(content),
      line => line.type.charAt(0),
    )?.join(''),
    c: currency ? [currency.code, currency.decimals] : undefined,
    p: people.length > 0 ? people.map(person => person.name) : undefined,
    f: column(line => line.for, packFor),
    b: positionOf(content.paidBy) || undefined,
    y: column(
      line => line.paidBy,
      line => positionOf(line.paidBy),
    ),
    s: lines.findIndex(line => line.id === content.answer) + 1 || undefined,
    d: packIds(lines),
    q: packIds(people),
  };
}

function demand(condition: boolean): void {
  if (!condition) {
    throw new RangeError('The link contradicts itself.');
  }
}

function unpackIds(text: string | undefined, list: unknown[]): string[] {
  const ids = text?.split(' ') ?? positions(list);
  demand(ids.length === list.length && new Set(ids).size === ids.length);
  return ids;
}

function unpack({
  n,
  k,
  l,
  t,
  c,
  p = [],
  f,
  b,
  y,
  s,
  d,
  q,
}: PackedContent): Content {
  const [lineIds, personIds] = [unpackIds(d, l), unpackIds(q, p)];
  demand([t, f, y].every(column => !column || column.length === l.length));
  // The schema refuses the `undefined` of a position that is not there.
  const idAt = (ids: string[], position = 0) =>
    position ? ids[position - 1] : null;
  const unpackFor = (cell: NonNullable<typeof f>[number] = 0) => {
    if (!Array.isArray(cell)) {
      return GROUPS[cell];
    }
    const pairs = cell.map(part =>
      Array.isArray(part) ? part : ([part, 1] as const),
    );
    const parts = Object.fromEntries(
      pairs.map(([position, count]) => [
        idAt(personIds, position) ?? '',
        count,
      ]),
    );
    demand(Object.keys(parts).length === pairs.length);
    return parts;
  };
  return v.parse(contentSchema, {
    name: plainText(n),
    kind: k,
    currency: c ? { code: c[0], decimals: c[1] } : null,
    people: p.map((name, index) => ({
      id: personIds[index],
      name: plainText(name),
    })),
    paidBy: idAt(personIds, b),
    answer: idAt(lineIds, s),
    lines: l.map(([label, formula], index) => ({
      id: lineIds[index],
      label: plainText(label),
      formula,
      type: t
        ? TYPES[t.charAt(index) as keyof typeof TYPES]
        : defaultType({ kind: k }),
      for: unpackFor(f?.[index]),
      paidBy: idAt(personIds, y?.[index]),
    })),
  });
}

export function payloadOf({
  replayId,
  version,
  original,
  note,
}: Link): Payload2 {
  return {
    v: 2,
    ...pack(version.content),
    i: replayId,
    h: version.id,
    a:
      version.ancestors.length > 0
        ? version.ancestors.slice(0, MAX_ANCESTORS)
        : undefined,
    o: original?.id,
    m: note ? [note.name, note.reason] : undefined,
    // Whatever did not change costs only a few bytes once it is compressed.
    w: original?.content ? pack(original.content) : undefined,
  };
}

/** Throws if the payload passes a limit or points at something that is not there. */
export function linkOf(payload: Payload2): Link {
  const { i, h, a = [], o, w, m } = payload;
  const content = unpack(payload);
  const standIn = () => hashId(JSON.stringify(content));
  return {
    replayId: i ?? standIn(),
    version: { id: h ?? standIn(), ancestors: a, content },
    original: o ? { id: o, content: w ? unpack(w) : null } : null,
    note: m ? { name: plainText(m[0]), reason: plainText(m[1]) } : null,
  };
}

import * as v from 'valibot';
import type { Library } from '../library/library';
import { replaySchema, type Replay } from '../library/replay';
import { nextLink } from '../library/versions';
import { replayLink } from '../link/address';
import { LINK_PROBLEMS, readLinks } from '../link/decode';
import type { Link } from '../link/link';
import { MAX_NAME } from '../replay/model';
import { moment } from '../schema';
import { clip, oneLine } from '../text';
import { titleOfEntry, type Entry } from './entries';

// docs/storage.md defines the fields.

const NAME_MARK = ' | ';
/** Stands for a received link that is the line's own. */
const SAME = 'same';

const date = v.pipe(
  moment,
  v.check(text => Date.parse(text) >= 0),
);
const includes = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9,]*$/),
  v.transform(list => list.split(',').filter(Boolean)),
);
const replayFields = {
  id: v.pipe(v.string(), v.regex(/^[A-Za-z0-9]{10}$/)),
  created: date,
  updated: date,
  origin: replaySchema.entries.origin,
  from: v.optional(v.string()),
  includes,
  link: v.string(),
};
const fieldsSchema = v.variant('kind', [
  v.strictObject({ kind: v.literal('saved'), ...replayFields }),
  v.strictObject({
    kind: v.literal('draft'),
    edited: v.picklist(['yes', 'no']),
    ...replayFields,
  }),
  v.strictObject({
    kind: v.literal('version'),
    sent: v.picklist(['original', 'reply', 'no']),
    includes,
    link: v.string(),
  }),
]);

function fieldsOf(entry: Entry, library: Library, base: string) {
  if (entry.kind === 'version') {
    const { replayId, version, sentAs } = entry;
    return {
      sent: sentAs ?? 'no',
      includes: version.ancestors.join(','),
      link: replayLink(base, { replayId, version, original: null, note: null }),
    };
  }
  const { id, createdAt, updatedAt, origin, received, ancestors } =
    entry.replay;
  const link = nextLink(library, entry.replay, null);
  return {
    id,
    created: createdAt,
    updated: updatedAt,
    origin,
    ...(entry.kind === 'draft' && { edited: entry.isProtected ? 'yes' : 'no' }),
    includes: ancestors.join(','),
    ...(received && {
      from: link === received ? SAME : replayLink(base, received),
    }),
    link: replayLink(base, link),
  };
}

/** Null if it is too big for a link. No version is kept for it, so none is pushed out. */
export function writeLine(
  entry: Entry,
  library: Library,
  base: string,
): string | null {
  try {
    const fields = Object.entries(fieldsOf(entry, library, base)).map(pair =>
      pair.join('='),
    );
    return (
      [entry.kind, ...fields].join(' ') +
      NAME_MARK +
      oneLine(titleOfEntry(entry))
    );
  } catch {
    return null;
  }
}

/** Throws the words for what is wrong with it. */
function linkAt(address: string): Link {
  const {
    links: [link],
    problem,
  } = readLinks(address);
  if (!link) {
    throw new Error(problem ?? '');
  }
  return link;
}

function entryOf(fields: v.InferOutput<typeof fieldsSchema>): Entry {
  const link = linkAt(fields.link);
  if (fields.kind === 'version') {
    return {
      kind: 'version',
      replayId: link.replayId,
      version: { ...link.version, ancestors: fields.includes },
      sentAs: fields.sent === 'no' ? null : fields.sent,
    };
  }
  const { id, created, updated, origin, from } = fields;
  const isOwn = origin === 'local';
  const replay: Replay = {
    ...link.version.content,
    // Replies find one's own Replay by the id in its links.
    id: isOwn ? link.replayId : id,
    createdAt: created,
    updatedAt: updated,
    origin,
    sourceId: isOwn ? null : link.replayId,
    received: from === SAME ? link : from ? linkAt(from) : null,
    ancestors: fields.includes,
  };
  return fields.kind === 'saved'
    ? { kind: 'saved', replay }
    : { kind: 'draft', replay, isProtected: fields.edited === 'yes' };
}

export interface NumberedLine {
  number: number;
  text: string;
}

/** The entry, or a sentence that names the line and its fault. */
export function readLine({ number, text }: NumberedLine): Entry | string {
  const [data = '', ...name] = text.split(NAME_MARK);
  const [kind, ...pairs] = data.split(/\s+/);
  try {
    return entryOf(
      v.parse(fieldsSchema, {
        ...Object.fromEntries(pairs.map(pair => pair.split('='))),
        kind,
      }),
    );
  } catch (error) {
    const title = clip(oneLine(name.join(NAME_MARK)), MAX_NAME);
    const isNewer =
      error instanceof Error && error.message === LINK_PROBLEMS.newer;
    return `Line ${number}${title && ` (“${title}”)`} ${
      isNewer ? 'was made by a newer version' : 'is damaged'
    }.`;
  }
}

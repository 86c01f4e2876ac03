import * as v from 'valibot';
import { newLineId, newRecordId } from '../ids';
import { count, moment } from '../schema';

export const MAX_LINES = 50;
/** In code points, as is MAX_LABEL. */
export const MAX_NAME = 60;
export const MAX_LABEL = 40;

const textUpTo = (codePoints: number) =>
  v.pipe(v.string(), v.maxCodePoints(codePoints));

export const lineSchema = v.object({
  id: v.string(),
  label: textUpTo(MAX_LABEL),
  formula: v.string(),
});

/** What a person sees and edits. Results are derived, never stored. */
export const contentSchema = v.object({
  name: textUpTo(MAX_NAME),
  kind: v.picklist(['general', 'bill']),
  lines: v.pipe(v.array(lineSchema), v.minLength(1), v.maxLength(MAX_LINES)),
});

/** A link's content, with the line ids that the link implies. */
const receivedLinkSchema = v.object({
  /** The owner's revision, or 0 if the link names none. */
  revision: count,
  isReply: v.boolean(),
  sheet: contentSchema,
});

export const replaySchema = v.object({
  ...contentSchema.entries,
  id: v.string(),
  createdAt: moment,
  updatedAt: moment,
  origin: v.picklist(['local', 'received']),
  sourceId: v.nullable(v.string()),
  /** The link that a received Replay came from. */
  received: v.nullable(receivedLinkSchema),
  /** The latest replies that were merged into it. */
  applied: v.array(receivedLinkSchema),
  /** The highest revision that its owner has shared, or 0. */
  revision: count,
});

export type Line = v.InferOutput<typeof lineSchema>;
export type Content = v.InferOutput<typeof contentSchema>;
export type ReceivedLink = v.InferOutput<typeof receivedLinkSchema>;
export type Replay = v.InferOutput<typeof replaySchema>;

export const newLine = (label = '', formula = ''): Line => ({
  id: newLineId(),
  label,
  formula,
});

export function newReplay(sheet: Content, id = newRecordId()): Replay {
  const now = new Date().toISOString();
  return {
    ...contentOf(sheet),
    id,
    createdAt: now,
    updatedAt: now,
    origin: 'local',
    sourceId: null,
    received: null,
    applied: [],
    revision: 0,
  };
}

export const contentOf = ({ name, kind, lines }: Content): Content => ({
  name,
  kind,
  lines,
});

export const sameContent = (a: Content, b: Content): boolean =>
  a.name === b.name &&
  a.kind === b.kind &&
  a.lines.length === b.lines.length &&
  a.lines.every(({ id, label, formula }, index) => {
    const other = b.lines[index];
    return (
      other?.id === id && other.label === label && other.formula === formula
    );
  });

export const sameLink = (a: ReceivedLink, b: ReceivedLink): boolean =>
  a.revision === b.revision && sameContent(a.sheet, b.sheet);

export const latestFirst = (a: Replay, b: Replay): number =>
  a.updatedAt < b.updatedAt ? 1 : -1;

export const formulasOf = ({ lines }: Content): string[] =>
  lines.map(line => line.formula);

export const titleOf = ({ name }: Content): string => name.trim() || 'Replay';

/** "L2 Tip", for messages. */
export const nameLine = ({ label }: { label: string }, index: number): string =>
  `L${index + 1} ${label}`.trim();

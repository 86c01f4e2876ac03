import * as v from 'valibot';
import { contentSchema, type Content } from '../replay/model';

/** In code points, for a reply's name and reason together. */
export const MAX_NOTE_LENGTH = 80;

/** A Replay as it stood when someone sent it. */
export const versionSchema = v.object({
  id: v.string(),
  /** The versions that it includes, each before its own ancestors. */
  ancestors: v.array(v.string()),
  content: contentSchema,
});

export const noteSchema = v.object({ name: v.string(), reason: v.string() });

/** What a link says, whichever format it came in. */
export const linkSchema = v.object({
  replayId: v.string(),
  version: versionSchema,
  /** Marks a reply: the owner's version that it started from, if it can say what that held. */
  original: v.nullable(
    v.object({ id: v.string(), content: v.nullable(contentSchema) }),
  ),
  note: v.nullable(noteSchema),
});

export type Version = v.InferOutput<typeof versionSchema>;
export type Note = v.InferOutput<typeof noteSchema>;
export type Link = v.InferOutput<typeof linkSchema>;

export const lineageOf = ({
  id,
  ancestors,
}: Pick<Version, 'id' | 'ancestors'>): string[] => [id, ...ancestors];

/** The owner's version that a link is, or started from. */
export function originalOf({
  version,
  original,
}: Link): Omit<Version, 'content'> & { content: Content | null } {
  if (!original) {
    return version;
  }
  const at = version.ancestors.indexOf(original.id);
  return {
    ...original,
    ancestors: at < 0 ? [] : version.ancestors.slice(at + 1),
  };
}

/** The versions whose content a link carries. */
export function versionsIn(link: Link): Version[] {
  const { content, ...original } = originalOf(link);
  return link.original && content
    ? [link.version, { ...original, content }]
    : [link.version];
}

/** "“That one was Ben’s” · Cleo", or '' without a note. */
export const noteText = (note: Link['note']): string =>
  [note?.reason && `“${note.reason}”`, note?.name].filter(Boolean).join(' · ');

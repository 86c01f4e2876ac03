import * as v from 'valibot';
import { newRecordId, newVersionId } from '../ids';
import {
  lineageOf,
  linkSchema,
  originalOf,
  type Link,
  type Version,
} from '../link/link';
import {
  contentOf,
  contentSchema,
  sameContent,
  type Content,
} from '../replay/model';
import { moment } from '../schema';

export const replaySchema = v.object({
  ...contentSchema.entries,
  id: v.string(),
  createdAt: moment,
  updatedAt: moment,
  origin: v.picklist(['local', 'received']),
  /** The owner's id for a Replay that was received. */
  sourceId: v.nullable(v.string()),
  /** The link that a received Replay came from, or the latest one applied to it. */
  received: v.nullable(linkSchema),
  /** The versions that it includes, each before its own ancestors. */
  ancestors: v.array(v.string()),
});

export type Replay = v.InferOutput<typeof replaySchema>;

export function newReplay(content: Content, id = newRecordId()): Replay {
  const now = new Date().toISOString();
  return {
    ...contentOf(content),
    id,
    createdAt: now,
    updatedAt: now,
    origin: 'local',
    sourceId: null,
    received: null,
    ancestors: [],
  };
}

export const receive = (link: Link): Replay => ({
  ...newReplay(link.version.content),
  origin: 'received',
  sourceId: link.replayId,
  received: link,
  ancestors: lineageOf(link.version),
});

/** The id that a Replay has in links, the same on every device. */
export const sharedIdOf = ({ id, sourceId }: Replay): string => sourceId ?? id;

export const latestFirst = (a: Replay, b: Replay): number =>
  a.updatedAt < b.updatedAt ? 1 : -1;

/**
 * The link to a Replay as it stands, for the app and the viewer alike. `sent` is
 * the version that this device last sent of it, which serves again if nothing changed.
 */
export function linkTo(
  replay: Replay,
  sent?: Version,
  note: Link['note'] = null,
): Link {
  const { received, ancestors } = replay;
  const isCurrent = (version: Version) =>
    sameContent(version.content, replay) &&
    ancestors.every(id => lineageOf(version).includes(id));
  if (received && !note && isCurrent(received.version)) {
    return received;
  }
  const original = received && originalOf(received);
  const older = (id: string) =>
    Number(!!original && lineageOf(original).includes(id));
  return {
    replayId: sharedIdOf(replay),
    version:
      sent && isCurrent(sent)
        ? sent
        : {
            id: newVersionId(),
            // A link lists the original and its ancestors last.
            ancestors: [0, 1].flatMap(rank =>
              ancestors.filter(id => older(id) === rank),
            ),
            content: contentOf(replay),
          },
    original: original && { id: original.id, content: original.content },
    note,
  };
}

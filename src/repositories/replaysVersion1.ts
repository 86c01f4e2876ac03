import * as v from 'valibot';
import type { Snapshot } from '../core/library/library';
import { lineageOf } from '../core/link/link';
import {
  revisionsUpTo,
  upgradeContent,
  upgradeLink,
} from '../core/link/version1';
import { count } from '../core/schema';

// Each schema reads a record of version 1, and gives one of version 2.

const content1 = v.object({
  name: v.string(),
  kind: v.picklist(['general', 'bill']),
  lines: v.array(
    v.object({ id: v.string(), label: v.string(), formula: v.string() }),
  ),
});

const link1 = v.object({
  revision: count,
  isReply: v.boolean(),
  sheet: content1,
});

export const replay1 = v.pipe(
  v.looseObject({
    ...content1.entries,
    sourceId: v.nullable(v.string()),
    received: v.nullable(link1),
    applied: v.array(link1),
    revision: count,
  }),
  v.transform(({ received: link, applied, revision, ...replay }) => {
    const received = link && upgradeLink(link, replay.sourceId);
    const replies = applied
      .map(reply => upgradeLink(reply, null).version.id)
      .reverse();
    const shared = received
      ? lineageOf(received.version)
      : revisionsUpTo(revision);
    return {
      ...replay,
      ...upgradeContent(replay, link?.revision),
      sourceId: received?.replayId ?? null,
      received,
      ancestors: [...new Set([...replies, ...shared])],
    };
  }),
);

export const draft1 = v.pipe(
  v.object({ replay: replay1, changed: v.boolean() }),
  v.transform(({ replay, changed }) => ({ replay, isProtected: changed })),
);

export const snapshot1 = v.pipe(
  v.object({
    replayId: v.string(),
    revision: count,
    position: count,
    sheet: content1,
  }),
  v.transform(({ replayId, revision, position, sheet }) => ({
    replayId,
    position,
    sentAs: 'original',
    version: {
      id: String(revision),
      ancestors: revisionsUpTo(revision - 1),
      content: upgradeContent(sheet),
    },
  })),
);

const withReplies1 = v.object({
  id: v.string(),
  sourceId: v.nullable(v.string()),
  applied: v.array(link1),
});

/** Version 1 kept the replies that were applied inside their Replay or draft. */
export const appliedReplies1 = v.pipe(
  v.union([
    withReplies1,
    v.pipe(
      v.object({ replay: withReplies1 }),
      v.transform(({ replay }) => replay),
    ),
  ]),
  v.transform(({ id, sourceId, applied }) =>
    applied.map(
      (reply): Snapshot => ({
        replayId: sourceId ?? id,
        version: upgradeLink(reply, null).version,
        position: 0,
        sentAs: null,
      }),
    ),
  ),
);

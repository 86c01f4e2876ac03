import * as v from 'valibot';
import { MAX_LINES } from '../core/link/payload';
import type { Draft, Replay, Snapshot } from '../core/replay/model';
import type { UnevenForm } from '../core/replay/uneven';
import { count, defineRepository, moment } from './repository';

const sheet = v.object({
  name: v.string(),
  kind: v.picklist(['general', 'bill']),
  lines: v.pipe(
    v.array(
      v.object({ id: v.string(), label: v.string(), formula: v.string() }),
    ),
    v.minLength(1),
    v.maxLength(MAX_LINES),
  ),
});

const link = v.object({ revision: count, isReply: v.boolean(), sheet });

const replay = v.object({
  ...sheet.entries,
  id: v.string(),
  createdAt: moment,
  updatedAt: moment,
  origin: v.picklist(['local', 'received']),
  sourceId: v.nullable(v.string()),
  received: v.nullable(link),
  applied: v.array(link),
  revision: count,
});

export const replayRepository = defineRepository<Replay>('replay', replay);

export const draftRepository = defineRepository<Draft>(
  'draft',
  v.object({ replay, changed: v.boolean() }),
);

export const snapshotRepository = defineRepository<Snapshot>(
  'snapshot',
  v.object({ replayId: v.string(), revision: count, position: count, sheet }),
);

const extra = v.object({ text: v.string(), isPercent: v.boolean() });

export const unevenRepository = defineRepository<UnevenForm>(
  'uneven',
  v.object({
    people: v.array(v.object({ name: v.string(), order: v.string() })),
    tax: extra,
    tip: extra,
  }),
);

import * as v from 'valibot';
import { draftSchema, snapshotSchema } from '../core/library/library';
import { replaySchema } from '../core/replay/model';
import type { UnevenForm } from '../core/replay/uneven';
import { defineRepository } from './repository';

export const replayRepository = defineRepository('replay', replaySchema);
export const draftRepository = defineRepository('draft', draftSchema);
export const snapshotRepository = defineRepository('snapshot', snapshotSchema);

const extra = v.object({ text: v.string(), isPercent: v.boolean() });

export const unevenRepository = defineRepository<UnevenForm>(
  'uneven',
  v.object({
    people: v.array(v.object({ name: v.string(), order: v.string() })),
    tax: extra,
    tip: extra,
  }),
);

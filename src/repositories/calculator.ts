import * as v from 'valibot';
import { compareFormSchema, tipFormSchema } from '../core/money/forms';
import { count, decimal, moment } from '../core/schema';
import type { TapeEntry } from '../core/tape/tape';
import { defineRepository } from './repository';

export const tapeRepository = defineRepository<TapeEntry>(
  'tape',
  v.object({
    id: v.string(),
    position: count,
    createdAt: moment,
    expression: v.string(),
    result: decimal,
    note: v.nullable(v.string()),
  }),
);

export const tipRepository = defineRepository('tip', tipFormSchema);
export const compareRepository = defineRepository('compare', compareFormSchema);

import * as v from 'valibot';
import { UNITS } from '../core/convert/units';
import { isBill } from '../core/money/billInput';
import { MAX_PEOPLE } from '../core/money/split';
import type { TapeEntry } from '../core/tape/tape';
import { count, decimal, defineRepository, moment } from './repository';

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

const tip = v.object({
  bill: v.pipe(v.string(), v.check(isBill)),
  tipPercent: v.pipe(count, v.maxValue(100)),
  people: v.pipe(count, v.minValue(1), v.maxValue(MAX_PEOPLE)),
});

export type TipForm = v.InferOutput<typeof tip>;
export const tipRepository = defineRepository('tip', tip);

const compareItem = v.object({
  price: v.string(),
  quantity: v.string(),
  unit: v.picklist(['each', ...UNITS.map(unit => unit.id)] as const),
});
const compare = v.object({ A: compareItem, B: compareItem });

export type CompareForm = v.InferOutput<typeof compare>;
export const compareRepository = defineRepository('compare', compare);

import * as v from 'valibot';
import { UNITS } from '../convert/units';
import { count } from '../schema';
import { isBill } from './billInput';
import { MAX_PEOPLE } from './split';

export const tipFormSchema = v.object({
  bill: v.pipe(v.string(), v.check(isBill)),
  tipPercent: v.pipe(count, v.maxValue(100)),
  people: v.pipe(count, v.minValue(1), v.maxValue(MAX_PEOPLE)),
});

export type TipForm = v.InferOutput<typeof tipFormSchema>;

const compareItem = v.object({
  price: v.string(),
  quantity: v.string(),
  unit: v.picklist(['each', ...UNITS.map(unit => unit.id)] as const),
});
export const compareFormSchema = v.object({ A: compareItem, B: compareItem });

export type CompareForm = v.InferOutput<typeof compareFormSchema>;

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

const blankItem = { price: '', quantity: '', unit: 'each' } as const;

export const blankCompareForm: CompareForm = { A: blankItem, B: blankItem };

/** B follows A's unit until it has been given a measured quantity, or a unit of its own. */
export const withUnitOfA = (
  { A, B }: CompareForm,
  unit: CompareForm['A']['unit'],
): CompareForm => ({
  A: { ...A, unit },
  B:
    B.unit === A.unit && (!B.quantity || B.unit === 'each')
      ? { ...B, unit }
      : B,
});

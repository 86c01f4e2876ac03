import * as v from 'valibot';
import { decimal, moment } from '../schema';

export const rateSetSchema = v.object({
  base: v.literal('EUR'),
  referenceDate: v.pipe(v.string(), v.isoDate()),
  fetchedAt: moment,
  rates: v.record(v.string(), decimal),
});

export type RateSet = v.InferOutput<typeof rateSetSchema>;

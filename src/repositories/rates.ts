import * as v from 'valibot';
import { decimal, defineRepository, moment } from './repository';

const rateSet = v.object({
  base: v.literal('EUR'),
  referenceDate: v.pipe(v.string(), v.isoDate()),
  fetchedAt: moment,
  rates: v.record(v.string(), decimal),
});

export type RateSet = v.InferOutput<typeof rateSet>;

export const rateRepository = defineRepository('rates', rateSet);

import * as v from 'valibot';
import { decimal, moment } from '../schema';

export const rateSetSchema = v.object({
  base: v.literal('EUR'),
  referenceDate: v.pipe(v.string(), v.isoDate()),
  fetchedAt: moment,
  rates: v.record(v.string(), v.pipe(decimal, v.regex(/^[0.]*[1-9]/))),
});

export type RateSet = v.InferOutput<typeof rateSetSchema>;

/** Time zones put a true date up to a day ahead, and a slow clock a little more. */
const MOST_AHEAD_MS = 2 * 24 * 60 * 60 * 1000;

const isFromTheFuture = ({ referenceDate }: RateSet, now: number) =>
  Date.parse(referenceDate) - now > MOST_AHEAD_MS;

/** A set replaces the saved one unless it is older. A date in the future counts for nothing. */
export const replaces = (
  fetched: RateSet,
  saved: RateSet | undefined,
  now: number,
): boolean =>
  !isFromTheFuture(fetched, now) &&
  (!saved ||
    isFromTheFuture(saved, now) ||
    fetched.referenceDate >= saved.referenceDate);

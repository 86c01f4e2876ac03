import axios from 'axios';
import { MAX_FEED_BYTES, parseRates } from '../core/convert/rates';
import type { RateSet } from '../core/convert/rateSet';

const TIME_LIMIT_MS = 10_000;

export interface RateSource {
  /** Rejects unless a whole, valid set arrives in time. */
  fetchRates(signal: AbortSignal): Promise<RateSet>;
}

export function createRateSource(url: string): RateSource {
  return {
    async fetchRates(signal) {
      // Axios's own timeout counts only idle time on iOS.
      const request = new AbortController();
      const abort = () => request.abort();
      const timer = setTimeout(abort, TIME_LIMIT_MS);
      signal.addEventListener('abort', abort);
      try {
        const { data } = await axios.get<string>(url, {
          signal: request.signal,
          responseType: 'text',
          withCredentials: false,
          headers: { Accept: 'text/xml', 'Cache-Control': 'no-cache' },
          onDownloadProgress: ({ loaded }) =>
            loaded > MAX_FEED_BYTES && abort(),
        });
        const feed = parseRates(data);
        if (!feed.ok) {
          throw new Error(feed.error);
        }
        const { referenceDate, rates } = feed;
        const fetchedAt = new Date().toISOString();
        return { base: 'EUR', referenceDate, fetchedAt, rates };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

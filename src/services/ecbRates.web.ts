import { FEED_RELAY } from './ecbFeed';
import type { RateSource } from './rateSource';

/**
 * The ECB sends no CORS headers, so a browser asks through the relay. The code
 * that fetches and reads the feed is loaded with the first request.
 */
export const ecbRates: RateSource = {
  async fetchRates(signal) {
    const { createRateSource } = await import('./rateSource');
    signal.throwIfAborted();
    return createRateSource(FEED_RELAY).fetchRates(signal);
  },
};

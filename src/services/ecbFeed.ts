export const ECB_FEED =
  'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml';

/** Where the browser build's own server passes the feed on. */
export const FEED_RELAY = 'rates.xml';

import { ECB_FEED } from './ecbFeed';
import { createRateSource } from './rateSource';

export const ecbRates = createRateSource(ECB_FEED);

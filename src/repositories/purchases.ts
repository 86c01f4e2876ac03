import * as v from 'valibot';
import { defineRepository, type Repository } from './repository';

const productIds = v.array(v.string());

/** What the app believes is owned. */
export const entitlementRepository: Repository<string[]> = {
  ...defineRepository('entitlements', productIds),
  recover: (recovered, since) => [...new Set([...recovered, ...since])],
};

/** What local billing has sold, one record a product, as a store would keep. */
export const receiptRepository = defineRepository('receipt', v.string());

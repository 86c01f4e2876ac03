import * as v from 'valibot';
import { defineRepository } from './repository';

const productIds = v.array(v.string());

/** What the app believes is owned. */
export const entitlementRepository = defineRepository(
  'entitlements',
  productIds,
);

/** What local billing has sold, one record a product, as a store would keep. */
export const receiptRepository = defineRepository('receipt', v.string());

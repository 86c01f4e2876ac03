import { rateSetSchema } from '../core/convert/rateSet';
import { defineRepository } from './repository';

export const rateRepository = defineRepository('rates', rateSetSchema);

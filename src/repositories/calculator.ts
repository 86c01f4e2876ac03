import { compareFormSchema, tipFormSchema } from '../core/money/forms';
import { tapeEntrySchema } from '../core/tape/tape';
import { defineRepository } from './repository';

export const tapeRepository = defineRepository('tape', tapeEntrySchema);
export const tipRepository = defineRepository('tip', tipFormSchema);
export const compareRepository = defineRepository('compare', compareFormSchema);

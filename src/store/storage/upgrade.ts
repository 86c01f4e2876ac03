import { newReplay } from '../../core/library/replay';
import type { Batch } from '../../repositories/database';
import { draftRepository } from '../../repositories/replays';
import { ONLY } from '../../repositories/repository';
import {
  billOfUnevenForm,
  unevenFormRepository,
} from '../../repositories/unevenForm';
import { numberStyle } from '../../services/device/region';

/** Turns a "Split unevenly" form of version 1 into a draft. Both change in one batch. */
export function upgradeUnevenForm(stored: Batch): Batch {
  const key = unevenFormRepository.keyOf(ONLY);
  const form = unevenFormRepository.decode(stored[key] ?? '');
  const bill = form && billOfUnevenForm(form, numberStyle.decimal);
  if (!bill) {
    return {};
  }
  const replay = newReplay(bill);
  return {
    [key]: '',
    [draftRepository.keyOf(replay.id)]: draftRepository.encode({
      replay,
      isProtected: true,
    }),
  };
}

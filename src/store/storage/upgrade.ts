import { newReplay } from '../../core/library/replay';
import { snapshotKey } from '../../core/library/versions';
import type { Batch } from '../../repositories/database';
import {
  draftRepository,
  readAppliedReplies,
  snapshotRepository,
} from '../../repositories/replays';
import { ONLY } from '../../repositories/repository';
import {
  billOfUnevenForm,
  unevenFormRepository,
} from '../../repositories/unevenForm';
import { numberStyle } from '../../services/device/region';

/** Turns a "Split unevenly" form of version 1 into a draft. Both change in one batch. */
function upgradeUnevenForm(stored: Batch): Batch {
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

/** Gives each reply inside a record of version 1 a snapshot, as later replies have. */
function keepAppliedReplies(stored: Batch): Batch {
  // Most records have none, and are not parsed twice.
  const snapshots = Object.values(stored).flatMap(
    text => (text.includes('"applied":[{') && readAppliedReplies(text)) || [],
  );
  return Object.fromEntries(
    snapshots.flatMap(snapshot => {
      const key = snapshotRepository.keyOf(
        snapshotKey(snapshot.replayId, snapshot.version),
      );
      return key in stored ? [] : [[key, snapshotRepository.encode(snapshot)]];
    }),
  );
}

/** The upgrades that make new records. All others happen as a record is read. */
export const upgradeRecords = (stored: Batch): Batch => ({
  ...upgradeUnevenForm(stored),
  ...keepAppliedReplies(stored),
});

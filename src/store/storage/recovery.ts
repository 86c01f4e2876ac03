import type { Batch } from '../../repositories/database';
import {
  copiesIn,
  setAside,
  standInKey,
  standIns,
} from '../../repositories/setAside';
import type { State } from '../state';
import { loadRecords, repositoryOf } from './records';

/** The text for a record whose copy can be read again, or null if the copy must stay. */
function recover(
  key: string,
  copy: string,
  latest: string | undefined,
): string | null {
  const repository = repositoryOf(key);
  const recovered = repository?.decode(copy);
  if (!repository || recovered === undefined) {
    return null;
  }
  const since =
    latest && latest !== copy ? repository.decode(latest) : undefined;
  if (since === undefined) {
    return copy;
  }
  return repository.recover
    ? repository.encode(repository.recover(recovered, since))
    : null;
}

/** The state that storage holds, and what to write so that no unreadable record is lost. */
export function loadStorage(blank: State, stored: Batch) {
  const unreadable: Batch = {};
  const inPlace = loadRecords(blank, stored, unreadable);
  const newer = standIns(stored);
  const settled: Batch = {};
  let left = 0;
  for (const { copyKey, key, text } of copiesIn(stored)) {
    const recovered = recover(key, text, newer[key] ?? stored[key]);
    if (recovered === null) {
      left++;
    } else {
      newer[key] = settled[key] = recovered;
      settled[copyKey] = '';
    }
  }
  for (const [key, text] of Object.entries(standIns(stored))) {
    if (!(key in unreadable)) {
      settled[key] = newer[key] ?? text;
      settled[standInKey(key)] = '';
    }
  }
  const unreadableStandIns: Batch = {};
  const state = loadRecords(inPlace, newer, unreadableStandIns);
  const copies = {
    ...setAside(unreadable, stored),
    ...setAside(unreadableStandIns, stored),
  };
  const unreported = Object.keys(copies).length;
  return {
    state,
    writes: { ...settled, ...copies },
    setAside: { total: left + unreported, unreported },
    keyToWrite: (key: string) => (key in unreadable ? standInKey(key) : key),
  };
}

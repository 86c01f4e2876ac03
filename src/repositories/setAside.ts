import { newRecordId } from '../core/ids';
import { readAll, type Batch } from './database';

const PREFIX = 'aside/';

/**
 * Copies of the unreadable records that have none yet. The originals stay
 * where they are, so a later version that can read them finds them.
 */
export function setAside(unreadable: string[], stored: Batch): Batch {
  const kept = new Set(
    Object.entries(stored).flatMap(([key, text]) =>
      key.startsWith(PREFIX) ? text : [],
    ),
  );
  return Object.fromEntries(
    unreadable.flatMap(key => {
      const text = stored[key];
      return text && !kept.has(text)
        ? [[`${PREFIX}${key}/${newRecordId()}`, text]]
        : [];
    }),
  );
}

export const countSetAside = (stored: Batch): number =>
  Object.keys(stored).filter(key => key.startsWith(PREFIX)).length;

export const readSetAside = (): Promise<Batch> => readAll(PREFIX);

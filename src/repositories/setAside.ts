import { newRecordId } from '../core/ids';
import { readAll, type Batch } from './database';

const ASIDE = 'aside/';
const STAND_IN = 'instead/';

const withPrefix = (stored: Batch, prefix: string) =>
  Object.entries(stored).filter(([key]) => key.startsWith(prefix));

/** An unreadable record stays where it is. What would overwrite it goes to this key. */
export const standInKey = (key: string): string => STAND_IN + key;

/** The stand-ins, by the keys that they stand in for. */
export const standIns = (stored: Batch): Batch =>
  Object.fromEntries(
    withPrefix(stored, STAND_IN).map(([key, text]) => [
      key.slice(STAND_IN.length),
      text,
    ]),
  );

/** Copies of the unreadable records that have none yet. */
export function setAside(unreadable: Batch, stored: Batch): Batch {
  const kept = new Set(withPrefix(stored, ASIDE).map(([, text]) => text));
  return Object.fromEntries(
    Object.entries(unreadable).flatMap(([key, text]) =>
      kept.has(text) ? [] : [[`${ASIDE}${key}/${newRecordId()}`, text]],
    ),
  );
}

/** Each copy, with the key of the record that it was made from. */
export const copiesIn = (stored: Batch) =>
  withPrefix(stored, ASIDE).map(([copyKey, text]) => ({
    copyKey,
    key: copyKey.slice(ASIDE.length, copyKey.lastIndexOf('/')),
    text,
  }));

export const readSetAside = (): Promise<Batch> => readAll(ASIDE);

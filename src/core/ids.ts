const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

// Ids only tell records apart and guard nothing, so Math.random is enough.
const randomId = (length: number): string =>
  Array.from({ length }, () =>
    ALPHABET.charAt(Math.floor(Math.random() * ALPHABET.length)),
  ).join('');

export const newRecordId = (): string => randomId(10);
export const newLineId = (): string => randomId(6);

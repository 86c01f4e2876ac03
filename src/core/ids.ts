const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

// Ids only tell records apart and guard nothing, so Math.random is enough.
const randomId = (length: number, alphabet = `${LETTERS}0123456789`): string =>
  Array.from({ length }, () =>
    alphabet.charAt(Math.floor(Math.random() * alphabet.length)),
  ).join('');

export const newRecordId = (): string => randomId(10);
/** It starts with a letter: digits alone are the revision of a version 1 link. */
export const newVersionId = (): string => randomId(1, LETTERS) + randomId(5);

const SHORT_IDS = 36 ** 6;
let lastShortId = Math.floor(Math.random() * SHORT_IDS);

/** For a line or a person. They count up from a random start, and so compress well in a link. */
export const newShortId = (): string =>
  (++lastShortId % SHORT_IDS).toString(36);

/** An id that every device derives alike, for a link that names none. */
export const hashId = (text: string): string =>
  Array.from({ length: 10 }, (_, place) => {
    let hash = place;
    for (let index = 0; index < text.length; index++) {
      hash =
        (hash * (131 + 2 * place) + text.charCodeAt(index)) % 2_147_483_647;
    }
    return LETTERS.charAt(hash % LETTERS.length);
  }).join('');

import { plainText } from './link/text';

/** Pasted text as one line, with nothing in it that could disguise an amount. */
export const oneLine = (text: string): string =>
  plainText(text.replace(/[\t\r\n]+/g, ' '));

/** Text without case and accents, for searching. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

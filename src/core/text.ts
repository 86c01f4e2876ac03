/** Pasted text as one line, with nothing in it that could disguise an amount. */
export const oneLine = (text: string): string =>
  plainText(text.replace(/[\t\r\n]+/g, ' '));

/** Text without case and accents, for searching. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether a text holds every word of a search, in any order. */
export const holdsWords = (text: string, query: string): boolean =>
  fold(query)
    .split(/\s+/)
    .every(word => fold(text).includes(word));

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
const CONTROLS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g;

/** Drops the control and text-direction characters that could disguise an amount. */
export function plainText(text: string): string {
  return text.replace(CONTROLS, '');
}

/** The first `codePoints` code points, so that no surrogate pair is split. */
export function clip(text: string, codePoints: number): string {
  return Array.from(text.slice(0, 2 * codePoints))
    .slice(0, codePoints)
    .join('');
}

export function shortened(text: string, codePoints: number): string {
  const start = clip(text, codePoints);
  return start === text ? text : `${start.trimEnd()}…`;
}

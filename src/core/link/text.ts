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

/**
 * The zero of each script whose digits are read: Arabic, Persian, Devanagari,
 * Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada, Malayalam, Thai,
 * Lao, Tibetan, Myanmar and Khmer.
 */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
const FULL_WIDTH_OFFSET = 0xfee0;

const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const OTHER_SCRIPTS = /[\u0660-\u17e9]/g;

/** Not tabs or line breaks: those stand between two cells, not inside one. */
const SPACES = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u3000]/g;

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  return zero ? String(code - zero) : character;
}

/**
 * Brings digits, spaces, apostrophes and dashes to ASCII. Unicode's own
 * normalization does not serve, because it turns 2² into 22.
 */
export const toAscii = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, wide =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(OTHER_SCRIPTS, latinDigit)
    .replace(SPACES, ' ')
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/[−‐‑‒–—]/g, '-');

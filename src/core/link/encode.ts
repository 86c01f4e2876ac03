import { toBase64Url, toUtf8 } from './bytes';
import { compress, MAX_JSON_BYTES } from './compression';
import type { LinkPayload } from './payload';

/** The part of a link after `#`. Throws when the JSON is over 32 KiB. */
export function encodeFragment(payload: LinkPayload): string {
  // The dictionary expects these keys first.
  const { v, n, k, l, ...rest } = payload;
  const json = toUtf8(
    JSON.stringify({ v, n, k, l, r: undefined, i: undefined, ...rest }),
  );
  if (json.length > MAX_JSON_BYTES) {
    throw new RangeError('This Replay is too large for a link.');
  }
  return (
    toBase64Url(compress(json))
      // Mail programs drop punctuation at the end of a link.
      .replace(/[-_]$/, '$&A')
      // Chat apps cut a link at a long unbroken run.
      .replace(/.{200}(?=.)/g, '$&+')
  );
}

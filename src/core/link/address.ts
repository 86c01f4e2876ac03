import { encodeFragment } from './encode';
import type { Link } from './link';
import { payloadOf } from './packing';

/** The base of links that only the app opens. */
export const APP_LINK_BASE = 'billcalc://';

/** `base` ends in a slash: "https://site/" or APP_LINK_BASE. Throws above 32 KiB. */
export function replayLink(base: string, link: Link): string {
  try {
    return `${base}r/#${encodeFragment(payloadOf(link))}`;
  } catch (tooLarge) {
    if (!link.original?.content) {
      throw tooLarge;
    }
    // A very long reply goes without its former values.
    return replayLink(base, {
      ...link,
      original: { ...link.original, content: null },
    });
  }
}

const LOOPBACK =
  /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|\[::1\])(:\d+)?\//;

/** Who can open a link on `base`, as a sentence. Null when anyone can. */
export function linkAudience(base: string): string | null {
  if (base === APP_LINK_BASE) {
    return 'It opens only with the app.';
  }
  return LOOPBACK.test(base) ? 'It opens only on this computer.' : null;
}

import * as v from 'valibot';
import { fromBase64Url, fromUtf8 } from './bytes';
import { decompress, MAX_JSON_BYTES } from './compression';
import { findFragments } from './find';
import { newerPayloadSchema, payloadSchema, type LinkPayload } from './payload';

type LinkProblem = 'damaged' | 'newer';

type DecodedLink =
  | { ok: true; payload: LinkPayload }
  | { ok: false; error: LinkProblem };

export const LINK_PROBLEMS: Record<LinkProblem, string> = {
  damaged: 'This Replay link is damaged.',
  newer: 'This Replay was made by a newer version. Update to open it.',
};

/** Bounds the work on a text that is packed with links that inflate. */
const MAX_BYTES_PER_TEXT = 32 * MAX_JSON_BYTES;
/** A zlib header, the smallest JSON and a checksum take more than this. */
const MIN_FRAGMENT = 12;

function parseJson(bytes: number[]): unknown {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    return undefined;
  }
}

/** Reads the first valid Replay link in any text, such as a whole message. */
export function decodeLink(text: string): DecodedLink {
  let error: LinkProblem = 'damaged';
  let inflated = 0;
  for (const fragment of findFragments(text)) {
    if (fragment.length < MIN_FRAGMENT) {
      continue;
    }
    const { intact, bytes } = decompress(fromBase64Url(fragment));
    if (intact) {
      const json = parseJson(bytes);
      const parsed = v.safeParse(payloadSchema, json, { abortEarly: true });
      if (parsed.success) {
        return { ok: true, payload: parsed.output };
      }
      if (v.is(newerPayloadSchema, json)) {
        error = 'newer';
      }
    }
    inflated += bytes.length;
    if (inflated > MAX_BYTES_PER_TEXT) {
      break;
    }
  }
  return { ok: false, error };
}

/** Reads what someone pasted, in the app or the viewer, and words any problem. */
export function readPasted(
  text: string,
): { ok: true; payload: LinkPayload } | { ok: false; problem: string } {
  const link = decodeLink(text);
  if (link.ok) {
    return link;
  }
  return {
    ok: false,
    problem:
      findFragments(text).length > 0
        ? LINK_PROBLEMS[link.error]
        : 'There is no Replay link in this text.',
  };
}

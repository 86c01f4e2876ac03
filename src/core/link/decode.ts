import * as v from 'valibot';
import { fromBase64Url, fromUtf8 } from './bytes';
import { decompress, MAX_JSON_BYTES } from './compression';
import { findFragments, MAX_SEARCHED } from './find';
import type { Link } from './link';
import { linkOf } from './packing';
import {
  newerPayloadSchema,
  payload1Schema,
  payload2Schema,
  type LinkPayload,
} from './payload';
import { linkOfPayload1 } from './version1';

type LinkProblem = 'damaged' | 'newer';

type DecodedLink =
  | { ok: true; payload: LinkPayload }
  | { ok: false; error: LinkProblem };

export const LINK_PROBLEMS: Record<LinkProblem, string> = {
  damaged: 'This Replay link is damaged.',
  newer: 'This Replay was made by a newer version. Update to open it.',
};

const OTHER_LINK_PROBLEMS: Record<LinkProblem, string> = {
  damaged: 'Another link in this text is damaged, and may be the newer one.',
  newer:
    'Another link in this text was made by a newer version. Update to open it.',
};

interface Reading {
  payload: LinkPayload;
  link: Link;
}

const MAX_LINKS_PER_TEXT = 20;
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

function readJson(json: unknown): Reading | LinkProblem {
  try {
    const payload = v.parse(v.union([payload2Schema, payload1Schema]), json, {
      abortEarly: true,
    });
    return {
      payload,
      link: payload.v === 1 ? linkOfPayload1(payload) : linkOf(payload),
    };
  } catch {
    return v.is(newerPayloadSchema, json) ? 'newer' : 'damaged';
  }
}

/** The links in a text: those that no other one includes, and what is wrong with the rest. */
function readAll(text: string) {
  const readings: Reading[] = [];
  const problems: LinkProblem[] = [];
  let inflated = 0;
  for (const fragment of new Set(findFragments(text))) {
    const { intact, bytes } =
      fragment.length < MIN_FRAGMENT
        ? { intact: false, bytes: [] }
        : decompress(fromBase64Url(fragment));
    const reading = intact ? readJson(parseJson(bytes)) : 'damaged';
    if (typeof reading === 'string') {
      problems.push(reading);
    } else {
      readings.push(reading);
    }
    inflated += bytes.length;
    if (
      inflated > MAX_BYTES_PER_TEXT ||
      readings.length >= MAX_LINKS_PER_TEXT
    ) {
      break;
    }
  }
  const latest = readings.filter(({ link }, index) =>
    readings.every(
      ({ link: other }, at) =>
        other.replayId !== link.replayId ||
        (other.version.id === link.version.id
          ? at >= index
          : !other.version.ancestors.includes(link.version.id) ||
            link.version.ancestors.includes(other.version.id)),
    ),
  );
  const problem: LinkProblem = problems.includes('newer') ? 'newer' : 'damaged';
  return { latest, problem, failures: problems.length };
}

/** Reads the newest valid Replay link in any text, or the first of unrelated ones. */
export function decodeLink(text: string): DecodedLink {
  const {
    latest: [first],
    problem,
  } = readAll(text);
  return first
    ? { ok: true, payload: first.payload }
    : { ok: false, error: problem };
}

/**
 * Reads an address or a pasted message, in the app and the viewer alike. Several
 * `links` need a choice. `problem` is there if there is none, or if one failed.
 */
export function readLinks(text: string): {
  links: Link[];
  problem: string | null;
} {
  const { latest, problem, failures } = readAll(text);
  const links = latest.map(({ link }) => link);
  if (failures === 0) {
    const none =
      text.length > MAX_SEARCHED
        ? 'This text is too long to search to its end. Paste just the link.'
        : 'There is no Replay link in this text.';
    return {
      links,
      problem: links.length > 0 ? null : none,
    };
  }
  return {
    links,
    problem: (links.length > 0 ? OTHER_LINK_PROBLEMS : LINK_PROBLEMS)[problem],
  };
}

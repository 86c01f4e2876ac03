import { readFileSync } from 'node:fs';
import * as v from 'valibot';

export const SETTINGS_FILE = 'release.json';

const HOST = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;
/** What both stores accept: iOS has no underscore, and Android no hyphen. */
const APP_ID = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const TEAM_ID = /^[A-Z\d]{10}$/;
const FINGERPRINT = /^([A-F\d]{2}:){31}[A-F\d]{2}$/;

const ADVICE = {
  site: 'the host that serves the viewer, in lower case, with no scheme, port or path',
  appId: "the app's identifier in both stores, in reverse-domain form",
  appleTeamId: 'the 10-character Team ID of the Apple developer account',
  androidCertFingerprints:
    "a list with the SHA-256 fingerprint of Google Play's app signing key, as upper-case pairs joined by colons",
};

type Name = keyof typeof ADVICE;
const NAMES = Object.keys(ADVICE) as Name[];

const matching = (pattern: RegExp) => v.pipe(v.string(), v.regex(pattern));
const emptyOr = (pattern: RegExp) =>
  v.union([v.literal(''), matching(pattern)]);

const schema = v.object({
  site: emptyOr(HOST),
  appId: matching(APP_ID),
  appleTeamId: emptyOr(TEAM_ID),
  androidCertFingerprints: v.array(matching(FINGERPRINT)),
});

export type Settings = v.InferOutput<typeof schema>;

/** Says what to set, and ends the process with a failure. */
export function demand(names: Name[]): never {
  names.forEach(name =>
    console.error(`Set "${name}" in ${SETTINGS_FILE} to ${ADVICE[name]}.`),
  );
  console.error('See docs/releasing.md.');
  process.exit(1);
}

/** Reads from the working directory. A setting may be empty, but not wrong. */
export function readSettings(): Settings {
  const stored: unknown = JSON.parse(readFileSync(SETTINGS_FILE, 'utf8'));
  const result = v.safeParse(schema, stored);
  if (result.success) {
    return result.output;
  }
  const wrong = result.issues.map(issue => issue.path?.[0].key);
  return demand(NAMES.filter(name => wrong.includes(name)));
}

export const emptySettings = (settings: Settings): Name[] =>
  NAMES.filter(name => settings[name].length === 0);

import type { NumberedLine } from './line';

const FORMAT = 1;
const HEADING = /^Bill Calculator export (\d+), lines: (\d+)$/;
const ADVICE =
  'To bring these Replays in, open Settings > Import Replays. Anyone with this file can read them.';

const MAX_LINES = 20_000;
const MAX_MEGABYTES = 32;
/** Apart from names an export is ASCII, so this serves for its characters too. */
const MAX_EXPORT_BYTES = MAX_MEGABYTES * 1024 * 1024;

export const TOO_LARGE = `Too large: one export holds up to 20,000 Replays, drafts and shared versions, and ${MAX_MEGABYTES} MB.`;

export const isTooLarge = (lines: number, characters = 0): boolean =>
  lines > MAX_LINES || characters > MAX_EXPORT_BYTES;

export const exportText = (lines: string[]): string =>
  [
    `Bill Calculator export ${FORMAT}, lines: ${lines.length}`,
    ADVICE,
    ...lines,
    '',
  ].join('\n');

const looksLikeEntry = (text: string) =>
  /^(saved|draft|version)\s+\w+=|\slink=/.test(text);

/** The lines to read and how many more the heading promises, or why there are none. */
export function splitExport(
  whole: string,
): { lines: NumberedLine[]; missing: number } | { refusal: string } {
  if (isTooLarge(0, whole.length)) {
    return { refusal: TOO_LARGE };
  }
  const lines: NumberedLine[] = [];
  let promised = 0;
  for (const [index, untrimmed] of whole.split(/\r\n|\r|\n/).entries()) {
    // A byte-order mark counts as white space.
    const text = untrimmed.trim();
    const [, format = 0, count = 0] = HEADING.exec(text) ?? [];
    promised += Number(count);
    if (Number(format) > FORMAT) {
      return {
        refusal:
          'This export was made by a newer version. Update to import it.',
      };
    }
    if (
      looksLikeEntry(text) &&
      isTooLarge(lines.push({ number: index + 1, text }))
    ) {
      return { refusal: TOO_LARGE };
    }
  }
  return lines.length > 0 || promised > 0
    ? { lines, missing: Math.max(0, promised - lines.length) }
    : {
        refusal:
          'There are no exported Replays in this text. A single link opens under Replays, with Paste a link.',
      };
}

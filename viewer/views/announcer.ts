import type { Row } from '../model/rows';
import { element } from './dom';

/** Long enough that a number is spoken once, and not after each digit. */
const PAUSE_MS = 600;
const MAX_SPOKEN_LINES = 4;

function sentence({ line, result, note, problem, failed }: Row): string {
  const outcome = failed ? problem || 'no result' : result;
  return `${line.title}: ${outcome}${note && `, ${note}`}.`;
}

/** The first line that changed and the last few, where totals usually are. */
function summary(sentences: string[]): string {
  const skipped = sentences.length - MAX_SPOKEN_LINES;
  if (skipped <= 1) {
    return sentences.join(' ');
  }
  return [
    sentences[0],
    `${skipped} more lines changed.`,
    ...sentences.slice(skipped + 1),
  ].join(' ');
}

/** Tells a screen reader which results changed, once typing pauses. */
export function announcer(first: Row[]) {
  const root = element('p', { class: 'unseen', 'aria-live': 'polite' });
  let spoken = first.map(sentence);
  let timer: number | undefined;

  function update(rows: Row[]): void {
    clearTimeout(timer);
    timer = window.setTimeout(() => {
      const now = rows.map(sentence);
      root.textContent = summary(now.filter((text, at) => text !== spoken[at]));
      spoken = now;
    }, PAUSE_MS);
  }

  return { root, update };
}

import { allRows, type Page } from '../model/page';
import type { Row } from '../model/rows';
import { element } from './dom';

/** Long enough that a number is spoken once, and not after each digit. */
const PAUSE_MS = 600;
const MAX_SPOKEN_LINES = 4;

function sentence({ line, result, note, problem, failed }: Row): string {
  const outcome = failed ? problem || 'no result' : result;
  return `${line.label}: ${outcome}${note && `, ${note}`}.`;
}

const sentencesOf = (page: Page) => [
  ...allRows(page).map(sentence),
  ...page.summary.people.map(({ caption, amount }) => `${caption}: ${amount}.`),
];

/** The first that changed and the last few, where totals and shares are. */
function summary(sentences: string[]): string {
  const skipped = sentences.length - MAX_SPOKEN_LINES;
  if (skipped <= 1) {
    return sentences.join(' ');
  }
  return [
    sentences[0],
    `${skipped} more changed.`,
    ...sentences.slice(skipped + 1),
  ].join(' ');
}

/** Tells a screen reader which results changed, once typing pauses. */
export function announcer(first: Page) {
  const root = element('p', { class: 'unseen', 'aria-live': 'polite' });
  let spoken = sentencesOf(first);
  let timer: number | undefined;

  function update(page: Page): void {
    clearTimeout(timer);
    timer = window.setTimeout(() => {
      const now = sentencesOf(page);
      root.textContent = summary(now.filter(text => !spoken.includes(text)));
      spoken = now;
    }, PAUSE_MS);
  }

  return { root, update };
}

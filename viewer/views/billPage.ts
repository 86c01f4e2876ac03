import type { Link } from '../../src/core/link/link';
import { numberStyle } from '../browser/device';
import { restore, store } from '../browser/storage';
import { openCopy, type Copy } from '../model/copy';
import { billTitle } from '../model/names';
import { allRows, pageOf } from '../model/page';
import { writeReply, type Reply } from '../model/reply';
import { announcer } from './announcer';
import { answerCard } from './answerCard';
import { element, pageHeader } from './dom';
import { historyCard } from './historyCard';
import { receipt } from './receipt';
import { replyCard } from './replyCard';
import { sendBar } from './sendBar';
import { partsOutOfSight } from './sight';

export type Edit = (change: (copy: Copy) => Copy) => void;

const LEAD = 'Worked out on your device. Check it, or change it.';
const NOT_STORED = "This browser won't keep your edits if you reload.";
const TYPING_PAUSE_MS = 300;

export function billPage(link: Link, fragment: string): HTMLElement {
  let copy = restore(fragment, openCopy(link, numberStyle));
  let page = pageOf(copy);
  let reply: Reply | undefined;
  let catchUp: number | undefined;
  let inUse: Element | undefined;

  const answer = answerCard(page.summary);
  const bill = receipt(allRows(page), edit, draw);
  const changes = replyCard(edit, handOut);
  const bar = sendBar(handOut, changes.startNote);
  const voice = announcer(page);

  /** An untouched bill is passed on as it came, character for character. */
  function currentReply(): Reply {
    reply ??= writeReply(copy);
    return reply.ok && reply.isReceived
      ? { ...reply, address: `r/${fragment}` }
      : reply;
  }

  /**
   * Rows above may grow or shrink, but the control in use stays under the finger.
   * The `waiting` parts follow once the typing pauses or the page moves.
   */
  function draw(waiting: Element[] = []): void {
    clearTimeout(catchUp);
    catchUp = waiting[0] && window.setTimeout(draw, TYPING_PAUSE_MS);
    const top = inUse?.getBoundingClientRect().top ?? 0;
    answer.update(page.summary, waiting);
    bill.update(page, copy, waiting);
    if (!waiting.includes(changes.root)) {
      changes.update(copy, page.changes, currentReply());
    }
    bar.update(page);
    const shift = inUse?.isConnected && inUse.getBoundingClientRect().top - top;
    if (shift) {
      scrollBy(0, shift);
    }
  }

  function edit(change: (copy: Copy) => Copy): void {
    copy = change(copy);
    page = pageOf(copy);
    reply = undefined;
    draw(inUse?.matches('input') ? partsOutOfSight(root) : []);
    voice.update(page);
    bar.say(store(fragment, copy) ? '' : NOT_STORED);
  }

  function handOut(): Reply {
    draw();
    const handed = currentReply();
    if (handed.ok) {
      copy = handed.copy;
      store(fragment, copy);
    }
    return handed;
  }

  const root = element(
    'main',
    'bill',
    pageHeader(billTitle(link.version.content), LEAD),
    element('div', 'overview', ...historyCard(copy), answer.root),
    element('div', 'details', bill.root, changes.root, bar.root),
    voice.root,
  );
  for (const type of ['click', 'input']) {
    root.addEventListener(type, ({ target }) => (inUse = target as Element), {
      capture: true,
    });
  }
  onscroll = () => catchUp && draw();
  draw();
  bar.say('');
  return root;
}

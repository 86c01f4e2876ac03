import type { Link } from '../../src/core/link/link';
import { numberStyle } from '../browser/device';
import { restore, store } from '../browser/storage';
import { openCopy, type Copy } from '../model/copy';
import { billTitle } from '../model/names';
import { pageOf } from '../model/page';
import { writeReply, type Reply } from '../model/reply';
import { announcer } from './announcer';
import { answerCard } from './answerCard';
import { element, pageHeader } from './dom';
import { historyCard } from './historyCard';
import { receipt } from './receipt';
import { replyCard } from './replyCard';
import { sendBar } from './sendBar';

export type Edit = (change: (copy: Copy) => Copy) => void;

const LEAD = 'Worked out on your device. Check it, or change it.';
const NOT_STORED = "This browser won't keep your edits if you reload.";

export function billPage(link: Link, fragment: string): HTMLElement {
  let copy = restore(fragment, openCopy(link, numberStyle));
  let page = pageOf(copy);
  let reply = currentReply();
  let inUse: Element | undefined;

  const answer = answerCard(page.summary);
  const bill = receipt(page.rows, edit, draw);
  const changes = replyCard(edit, handOut);
  const bar = sendBar(handOut, changes.startNote);
  const voice = announcer(page);

  /** An untouched bill is passed on as it came, character for character. */
  function currentReply(): Reply {
    const written = writeReply(copy);
    return written.ok && written.isReceived
      ? { ...written, address: `r/${fragment}` }
      : written;
  }

  /** Rows above may grow or shrink, but the control in use stays under the finger. */
  function draw(): void {
    const top = inUse?.getBoundingClientRect().top ?? 0;
    answer.update(page.summary);
    bill.update(page.rows, copy, page.addAt);
    changes.update(copy, page.changes, reply);
    bar.update(page);
    if (inUse?.isConnected) {
      scrollBy(0, inUse.getBoundingClientRect().top - top);
    }
  }

  function edit(change: (copy: Copy) => Copy): void {
    copy = change(copy);
    page = pageOf(copy);
    reply = currentReply();
    draw();
    voice.update(page);
    bar.say(store(fragment, copy) ? '' : NOT_STORED);
  }

  function handOut(): Reply {
    if (reply.ok) {
      copy = reply.copy;
      store(fragment, copy);
    }
    return reply;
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
  draw();
  bar.say('');
  return root;
}

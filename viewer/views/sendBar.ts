import { linkAudience } from '../../src/core/link/address';
import { counted } from '../../src/core/text';
import { copyText, linkBase, share } from '../browser/device';
import type { Page } from '../model/page';
import type { Reply } from '../model/reply';
import { button, element, setAttribute, setShown, setText } from './dom';

const NEXT_STEP = 'Paste it into your reply to whoever sent the bill.';

/** "Copy updated link" and "Send back", with what came of them. */
export function sendBar(handOut: () => Reply, startNote: () => void) {
  const status = element('p', { role: 'status' });
  const linkText = element('textarea', {
    readonly: '',
    rows: '2',
    'aria-label': 'Updated link',
  });
  const outcome = element('span');
  const progress = element(
    'div',
    'progress',
    outcome,
    button('link', startNote, 'Add a note'),
  );
  let hasChanges = false;

  /** Replaces the message, and withdraws a link that may be out of date. */
  function say(message: string, tone: 'plain' | 'done' | 'refused' = 'plain') {
    setText(status, message);
    setAttribute(status, 'class', `status ${tone}`);
    setShown(progress, hasChanges && !message);
    setShown(linkText, false);
    linkText.value = '';
  }

  async function send(asMessage: boolean): Promise<void> {
    const reply = handOut();
    if (!reply.ok) {
      say(reply.problem, 'refused');
      document.getElementById(reply.field ?? '')?.focus();
      return;
    }
    const link = linkBase + reply.address;
    const text = asMessage ? `${reply.message}\n${link}` : link;
    const remarks = [
      reply.isReceived ? 'You have changed nothing.' : '',
      linkAudience(linkBase) ?? '',
    ].join(' ');
    const shared = asMessage ? await share(text) : 'unavailable';
    if (shared !== 'unavailable') {
      say(shared === 'shared' ? `Link shared. ${remarks}` : '', 'done');
    } else if (await copyText(text)) {
      say(`Link copied. ${NEXT_STEP} ${remarks}`, 'done');
    } else {
      say(`The clipboard is blocked, so copy this link. ${remarks}`);
      linkText.value = link;
      setShown(linkText, true);
      linkText.focus();
      linkText.scrollTop = 0;
    }
  }

  /** While the answer is scrolled out of sight, it stands here. */
  function update({ changes, summary }: Page): void {
    hasChanges = changes.length > 0;
    const count = counted(changes.length, 'change');
    const answer = summary.hasGap
      ? 'Shares don’t add up'
      : `${summary.label} ${summary.result}`;
    setText(outcome, `${count} · ${answer}`);
  }

  linkText.onfocus = () => linkText.select();
  const root = element(
    'div',
    'bar',
    status,
    linkText,
    progress,
    element(
      'div',
      'buttons',
      button('button', () => send(false), 'Copy updated link'),
      button('button primary', () => send(true), 'Send back'),
    ),
  );
  return { root, say, update };
}

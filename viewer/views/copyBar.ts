import { linkAudience } from '../../src/core/link/address';
import type { LinkPayload } from '../../src/core/link/payload';
import { linkBase, writeReply } from '../model/reply';
import type { Row } from '../model/rows';
import { element, setText } from './dom';

/** "Copy updated link", with what came of it. */
export function copyBar(received: LinkPayload, currentRows: () => Row[]) {
  const status = element('p', { class: 'status', role: 'status' });
  const linkText = element('textarea', {
    readonly: '',
    hidden: '',
    rows: '2',
    'aria-label': 'Updated link',
  });
  const button = element(
    'button',
    { type: 'button', class: 'button primary' },
    'Copy updated link',
  );
  const root = element('div', { class: 'bar' }, status, linkText, button);

  /** Replaces the message, and withdraws a link that may be out of date. */
  function say(message: string, tone: 'plain' | 'done' | 'refused' = 'plain') {
    setText(status, message);
    status.className = `status ${tone}`;
    linkText.hidden = true;
    linkText.value = '';
  }

  async function copy(): Promise<void> {
    const reply = writeReply(linkBase, received, currentRows());
    if (!reply.ok) {
      say(reply.problem, 'refused');
      document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
      return;
    }
    const audience = linkAudience(linkBase);
    try {
      await navigator.clipboard.writeText(reply.link);
      say(`Link copied. ${audience ?? 'Paste it into your reply.'}`, 'done');
    } catch {
      say(`The clipboard is blocked, so copy this link. ${audience ?? ''}`);
      linkText.value = reply.link;
      linkText.hidden = false;
      linkText.focus();
      linkText.scrollTop = 0;
    }
  }

  linkText.onfocus = () => linkText.select();
  button.onclick = copy;
  return { root, say };
}

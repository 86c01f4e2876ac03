import { APP_LINK_BASE } from '../../src/core/link/address';
import type { LinkPayload } from '../../src/core/link/payload';
import type { Edits } from '../model/line';
import { writeReply } from '../model/reply';
import type { Row } from '../model/rows';
import { element, setText } from './dom';

/** The link that this page was opened with, addressed to the app. */
export function openInApp(fragment: string): HTMLAnchorElement {
  const href = `${APP_LINK_BASE}r/${fragment}`;
  return element('a', { class: 'button', role: 'link', href }, 'Open in app');
}

/** Reset, which can be undone until the next edit, and "Open in app". */
export function toolbar(
  received: LinkPayload,
  fragment: string,
  replaceEdits: (edits: Edits) => void,
) {
  const reset = element('button', { type: 'button', class: 'button' });
  const open = openInApp(fragment);
  const asReceived = open.href;
  let current: Edits = {};
  let beforeReset: Edits | null = null;

  reset.onclick = () => {
    const next = beforeReset ?? {};
    beforeReset = beforeReset ? null : current;
    replaceEdits(next);
  };

  /** An untouched Replay reaches the app as it was sent, and not as a reply. */
  function appLink(rows: Row[]): string | null {
    if (!rows.some(row => row.changed)) {
      return asReceived;
    }
    const reply = writeReply(APP_LINK_BASE, received, rows);
    return reply.ok ? reply.link : null;
  }

  function update(rows: Row[], edits: Edits): void {
    const edited = Object.keys(edits).length > 0;
    current = edits;
    beforeReset = edited ? null : beforeReset;
    reset.disabled = !edited && !beforeReset;
    setText(reset, beforeReset ? 'Undo reset' : 'Reset');

    const link = appLink(rows);
    open.setAttribute('aria-disabled', String(link === null));
    if (link === null) {
      open.removeAttribute('href');
    } else {
      open.href = link;
    }
  }

  return { root: element('div', { class: 'toolbar' }, reset, open), update };
}

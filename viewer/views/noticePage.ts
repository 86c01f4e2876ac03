import { LINK_PROBLEMS } from '../../src/core/link/decode';
import { encodeFragment } from '../../src/core/link/encode';
import { element, pageHeader } from './dom';
import { openInApp } from './toolbar';

const NOTICES = {
  none: {
    title: 'Open a Replay',
    lead: 'A Replay is a bill that travels inside its link. Open one to see how every line adds up, change any number, and send it back.',
  },
  damaged: {
    title: LINK_PROBLEMS.damaged,
    lead: 'Part of it was cut off or altered on the way. Paste the whole message here, or ask the sender to share it again.',
  },
  newer: {
    title: LINK_PROBLEMS.newer,
    lead: 'Reload this page to get its latest version, or update the Bill Calculator app and open the link there.',
  },
};

function pasteCard(): HTMLElement {
  const message = element('textarea', {
    id: 'message',
    rows: '4',
    spellcheck: 'false',
    autocapitalize: 'off',
    'aria-describedby': 'paste-problem',
  });
  const problem = element('p', {
    class: 'problem',
    id: 'paste-problem',
    role: 'alert',
  });
  const open = element(
    'button',
    { type: 'button', class: 'button primary' },
    'Open Replay',
  );

  message.oninput = () => problem.replaceChildren();
  open.onclick = () => {
    const link = readPasted(message.value);
    if (link.ok) {
      location.hash = encodeFragment(link.payload);
    } else {
      problem.textContent = link.problem;
    }
  };

  return element(
    'div',
    { class: 'card paste' },
    element('label', { for: 'message' }, 'Link, or the message that holds it'),
    message,
    problem,
    open,
  );
}

function updateButtons(): HTMLElement {
  const reload = element(
    'button',
    { type: 'button', class: 'button' },
    'Reload',
  );
  reload.onclick = () => location.reload();
  return element('div', { class: 'toolbar' }, reload, openInApp(location.hash));
}

/** The page for an address that holds no Replay that can be shown. */
export function noticePage(reason: keyof typeof NOTICES): HTMLElement {
  const { title, lead } = NOTICES[reason];
  return element(
    'main',
    { class: 'notice' },
    pageHeader(title, lead),
    reason === 'newer' ? updateButtons() : pasteCard(),
  );
}

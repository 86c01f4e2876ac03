import { answerOf } from '../../src/core/bill/wording';
import { replayLink } from '../../src/core/link/address';
import { LINK_PROBLEMS, readLinks } from '../../src/core/link/decode';
import { noteText, type Link } from '../../src/core/link/link';
import { numberStyle } from '../browser/device';
import { billTitle, labelled } from '../model/names';
import { button, element, pageHeader, setText } from './dom';
import { openInApp } from './replyCard';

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

function choice(link: Link, open: (link: Link) => void): HTMLElement {
  const { content } = link.version;
  const { label, result } = answerOf(labelled(content), numberStyle);
  const about = [
    `${label} ${result}`,
    link.original && 'Edited copy',
    noteText(link.note),
  ];
  return button(
    'button choice',
    () => open(link),
    element('bdi', {}, billTitle(content)),
    element('small', {}, about.filter(Boolean).join(' · ')),
  );
}

function pasteCard(): HTMLElement {
  const message = element('textarea', {
    rows: '4',
    spellcheck: 'false',
    autocapitalize: 'off',
    'aria-describedby': 'paste-problem',
  });
  const problem = element('small', {
    class: 'problem',
    id: 'paste-problem',
    role: 'alert',
  });
  const choices = element('fieldset');

  function open(link: Link): void {
    try {
      location.hash = replayLink('', link).split('#')[1]!;
    } catch (tooLarge) {
      setText(problem, (tooLarge as Error).message);
    }
  }

  function read(): void {
    const { links, problem: found } = readLinks(message.value);
    setText(problem, found ?? '');
    if (links.length === 1 && !found) {
      open(links[0]!);
    } else if (links.length > 0) {
      const buttons = links.map(link => choice(link, open));
      choices.replaceChildren(
        element('legend', {}, 'Choose the bill to open'),
        ...buttons,
      );
      buttons[0]?.focus();
    }
  }

  message.oninput = () => {
    problem.replaceChildren();
    choices.replaceChildren();
  };
  return element(
    'div',
    'card form',
    element(
      'label',
      'text-field',
      'Link, or the message that holds it',
      message,
    ),
    problem,
    button('button primary', read, 'Open Replay'),
    choices,
  );
}

const updateButtons = () =>
  element(
    'div',
    'buttons',
    button('button', () => location.reload(), 'Reload'),
    openInApp(`r/${location.hash}`),
  );

/** The page for an address that holds no Replay that can be shown. */
export function noticePage(reason: keyof typeof NOTICES): HTMLElement {
  const { title, lead } = NOTICES[reason];
  return element(
    'main',
    'notice',
    pageHeader(title, lead),
    reason === 'newer' ? updateButtons() : pasteCard(),
  );
}

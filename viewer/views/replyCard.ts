import { isEqual } from '../../src/core/equal';
import { APP_LINK_BASE } from '../../src/core/link/address';
import { counted } from '../../src/core/text';
import {
  NO_EDITS,
  noteRoom,
  withEdits,
  writeNote,
  type Copy,
  type Edits,
} from '../model/copy';
import type { Reply } from '../model/reply';
import type { Edit } from './billPage';
import {
  advanceOnEnter,
  button,
  element,
  setAttribute,
  setSentences,
  setText,
  setValue,
  textField,
} from './dom';

const PRIVACY =
  'This page sends nothing anywhere. The whole bill is inside its link, so anyone who has the link can read it.';

/** `path` starts at "r/". */
export const openInApp = (path: string): HTMLAnchorElement =>
  element(
    'a',
    { class: 'button', role: 'link', href: APP_LINK_BASE + path },
    'Open in app',
  );

/** Reset, which can be undone until the next edit. */
function resetButton(edit: Edit) {
  let beforeReset: Edits | null = null;
  const root = button('button', ({ detail }) => {
    // The second tap of a double tap would undo the first.
    if (detail < 2) {
      edit(copy => {
        const edits = beforeReset ?? NO_EDITS;
        beforeReset = beforeReset ? null : copy.edits;
        return withEdits(copy, edits);
      });
    }
  });

  function update({ edits }: Copy): void {
    const isEdited = !isEqual(edits, NO_EDITS);
    beforeReset = isEdited ? null : beforeReset;
    root.toggleAttribute('disabled', !isEdited && !beforeReset);
    setText(root, beforeReset ? 'Undo reset' : 'Reset');
  }

  return { root, update };
}

/** What the reader has changed, their note, Reset and "Open in app". */
export function replyCard(edit: Edit, handOut: () => void) {
  const changes = element('ul');
  const noteField = (label: string, part: keyof Edits['note']) =>
    textField(`${label} (optional)`, text =>
      edit(copy => writeNote(copy, part, text)),
    );
  const name = noteField('Your name', 'name');
  const reason = noteField('Reason', 'reason');
  const room = element('small');
  const reset = resetButton(edit);
  const open = openInApp('');
  open.onclick = handOut;
  const root = element(
    'section',
    'reply',
    element('div', 'heading', element('h2', {}, 'Your changes')),
    element(
      'div',
      'card form',
      changes,
      name.root,
      reason.root,
      room,
      element('div', 'buttons', reset.root, open),
    ),
    element('small', {}, PRIVACY),
  );

  advanceOnEnter(root);

  function update(copy: Copy, sentences: string[], reply: Reply): void {
    const { note } = copy.edits;
    setSentences(changes, sentences[0] ? sentences : ['None yet.']);
    setValue(name.input, note.name);
    setValue(reason.input, note.reason);
    setText(
      room,
      note.name || note.reason
        ? `${counted(noteRoom(note), 'character')} left`
        : '',
    );
    reset.update(copy);
    setAttribute(open, 'aria-disabled', !reply.ok);
    if (reply.ok) {
      setAttribute(open, 'href', APP_LINK_BASE + reply.address);
    } else {
      open.removeAttribute('href');
    }
  }

  function startNote(): void {
    name.input.focus();
    reason.input.scrollIntoView({ block: 'center' });
  }

  return { root, update, startNote };
}

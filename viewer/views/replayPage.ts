import type { LinkPayload } from '../../src/core/link/payload';
import { plainText } from '../../src/core/text';
import type { Edits, Field } from '../model/line';
import { openRows } from '../model/rows';
import { loadEdits, saveEdits } from '../model/savedEdits';
import { announcer } from './announcer';
import { copyBar } from './copyBar';
import { element, pageHeader } from './dom';
import { lineView } from './lineView';
import { toolbar } from './toolbar';

const LEAD = 'Calculated on your device. Change any number.';
const PRIVACY =
  'This page sends nothing anywhere. The whole Replay is inside its link, so anyone who has the link can read it.';
const NOT_STORED = "This browser won't keep your edits if you reload.";

/** Enter moves to the next number, and after the last closes the keyboard. */
function advanceOnEnter(list: HTMLElement): void {
  list.onkeydown = ({ key, target, isComposing }) => {
    if (key === 'Enter' && !isComposing && target instanceof HTMLInputElement) {
      const inputs = [...list.querySelectorAll('input')];
      inputs[inputs.indexOf(target) + 1]?.focus();
      target.blur();
    }
  };
}

export function replayPage(
  payload: LinkPayload,
  fragment: string,
): HTMLElement {
  const { lines, rowsFor } = openRows(payload);
  let edits = loadEdits(fragment);
  let rows = rowsFor(edits);

  const views = lines.map(line => lineView(line, lines, type));
  const tools = toolbar(payload, fragment, replaceEdits);
  const bar = copyBar(payload, () => rows);
  const voice = announcer(rows);

  function draw(): void {
    rows.forEach((row, index) => views[index]?.update(row, edits));
    tools.update(rows, edits);
  }

  function replaceEdits(next: Edits): void {
    edits = next;
    rows = rowsFor(edits);
    draw();
    voice.update(rows);
    bar.say(saveEdits(fragment, edits) ? '' : NOT_STORED);
  }

  function type(field: Field, text: string): void {
    const next = { ...edits, [field.id]: text };
    if (text === field.received) {
      delete next[field.id];
    }
    replaceEdits(next);
  }

  const list = element(
    'ol',
    { class: 'card lines', 'aria-label': 'Lines' },
    ...views.map(view => view.root),
  );
  advanceOnEnter(list);
  draw();

  return element(
    'main',
    { class: 'replay' },
    pageHeader(plainText(payload.n).trim() || 'Untitled Replay', LEAD),
    list,
    element(
      'div',
      { class: 'actions' },
      tools.root,
      bar.root,
      element('p', { class: 'privacy' }, PRIVACY),
    ),
    voice.root,
  );
}

import type { Edits, Line } from '../model/line';
import type { Row } from '../model/rows';
import { element, setText } from './dom';
import { formulaView, type OnType } from './formulaView';

interface LineView {
  root: HTMLElement;
  update(row: Row, edits: Edits): void;
}

export function lineView(line: Line, lines: Line[], onType: OnType): LineView {
  const badge = element('span', { class: 'badge' });
  const was = element('s');
  // One announcer speaks for all lines, so that an edit is not fifty messages.
  const result = element('output', { 'aria-live': 'off' });
  const working = element('p', { class: 'working' });
  const received = element('p', { class: 'received' });
  const note = element('p', { class: 'note' });
  const problem = element('p', {
    class: 'problem',
    id: `problem-${line.number}`,
  });
  const formula = formulaView(line, lines, problem.id, onType);

  const root = element(
    'li',
    { class: 'line', 'data-line': String(line.number) },
    element(
      'div',
      { class: 'name' },
      element('span', { class: 'chip' }, `L${line.number}`),
      element('p', {}, element('bdi', {}, line.title), ' ', badge),
    ),
    element('p', { class: 'figures' }, was, result),
    element(
      'div',
      { class: 'detail' },
      formula.root,
      note,
      working,
      problem,
      received,
    ),
  );

  function update(row: Row, edits: Edits): void {
    root.classList.toggle('changed', row.changed);
    root.classList.toggle('waiting', row.waiting);
    result.classList.toggle('failed', row.failed);
    setText(badge, row.changed ? 'Changed' : '');
    setText(was, row.was);
    setText(result, row.result);
    setText(working, row.working);
    setText(received, row.received && `Received as ${row.received}`);
    setText(note, row.note);
    setText(problem, row.problem);
    formula.update(edits);
  }

  return { root, update };
}

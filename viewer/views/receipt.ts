import { addItem, blankItem, fieldId, hasRoom, type Copy } from '../model/copy';
import type { Row } from '../model/rows';
import type { Edit } from './billPage';
import { advanceOnEnter, button, element, setShown } from './dom';
import { lineView, type LineView } from './lineView';

/** Where an edit changes more results than this, those out of sight follow in a moment. */
const MANY_RESULTS = 15;
const MOMENT_MS = 300;

/** The bill, line by line. At most one line's panel is open. */
export function receipt(first: Row[], edit: Edit, redraw: () => void) {
  const views = new Map<string, LineView>();
  let openId: string | undefined;
  let latest = first;
  let catchUp: number | undefined;

  const reveal = () =>
    views.get(openId ?? '')?.root.scrollIntoView({ block: 'nearest' });

  function toggle(id: string): void {
    openId = id === openId ? undefined : id;
    redraw();
    reveal();
  }

  function add(): void {
    edit(copy => {
      const next = blankItem(copy) ? copy : addItem(copy);
      openId = blankItem(next);
      return next;
    });
    document.getElementById(fieldId(openId ?? ''))?.focus();
    reveal();
  }

  const addButton = button('link', add, 'Add a forgotten item');
  const addRow = element('li', 'add', addButton);
  const list = element('ol', 'card lines', addRow);
  advanceOnEnter(list);
  const hint = first.some(row => row.audience)
    ? 'Tap an item to change who it is for.'
    : 'Tap a number to change it.';
  const root = element(
    'section',
    'receipt',
    element(
      'div',
      'heading',
      element('h2', {}, 'The bill'),
      element('small', {}, hint),
    ),
    list,
  );

  function isOutOfSight({ line }: Row) {
    const box = views.get(line.id)?.root.getBoundingClientRect();
    return box && (box.bottom < 0 || box.top > innerHeight);
  }

  function update(rows: Row[], copy: Copy, addAt: number): void {
    const changed = rows.filter((row, at) => row.result !== latest[at]?.result);
    const waiting = changed[MANY_RESULTS] ? changed.filter(isOutOfSight) : [];
    latest = rows;
    clearTimeout(catchUp);
    catchUp = waiting[0] && window.setTimeout(redraw, MOMENT_MS);
    views.forEach((view, id) => {
      if (!rows.some(row => row.line.id === id)) {
        if (view.root.contains(document.activeElement)) {
          setShown(addRow, true);
          addButton.focus({ preventScroll: true });
        }
        view.root.remove();
        views.delete(id);
      }
    });
    const nodes: HTMLElement[] = rows.map(row => {
      const { id } = row.line;
      const view = views.get(id) ?? lineView(row, edit, () => toggle(id));
      views.set(id, view);
      if (!waiting.includes(row)) {
        view.update(row, copy, id === openId);
      }
      return view.root;
    });
    nodes.splice(addAt, 0, addRow);
    nodes.forEach((node, index) => {
      if (list.children[index] !== node) {
        list.insertBefore(node, list.children[index] ?? null);
      }
    });
    setShown(addRow, hasRoom(copy));
  }

  return { root, update };
}

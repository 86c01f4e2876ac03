import { addItem, blankItem, fieldId, hasRoom, type Copy } from '../model/copy';
import type { Page } from '../model/page';
import type { Row } from '../model/rows';
import type { Edit } from './billPage';
import { advanceOnEnter, button, element, setShown } from './dom';
import { lineView, type LineView } from './lineView';

/** The bill, line by line. At most one line's panel is open. */
export function receipt(first: Row[], edit: Edit, redraw: () => void) {
  const views = new Map<string, LineView>();
  let openId: string | undefined;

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

  function update(
    { lines, rowAt, addAt }: Page,
    copy: Copy,
    waiting: Element[],
  ): void {
    views.forEach((view, id) => {
      if (!lines.some(line => line.id === id)) {
        if (view.root.contains(document.activeElement)) {
          setShown(addRow, true);
          addButton.focus({ preventScroll: true });
        }
        view.root.remove();
        views.delete(id);
      }
    });
    const nodes: HTMLElement[] = lines.map(({ id }, index) => {
      const view =
        views.get(id) ?? lineView(rowAt(index), edit, () => toggle(id));
      views.set(id, view);
      if (!waiting.includes(view.root)) {
        view.update(rowAt(index), copy, id === openId);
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

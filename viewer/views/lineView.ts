import type { Copy } from '../model/copy';
import type { Row } from '../model/rows';
import type { Edit } from './billPage';
import { button, element, setAttribute, setText } from './dom';
import { figure } from './figure';
import { formulaView } from './formulaView';
import { itemPanel } from './itemPanel';

export type LineView = ReturnType<typeof lineView>;

/** One row of the receipt. `onToggle` asks for its panel to be opened or closed. */
export function lineView(first: Row, edit: Edit, onToggle: () => void) {
  const title = element('bdi');
  const [oldAudience, audience] = [element('s'), element('bdi', 'audience')];
  const [payer, tags] = [element('span'), element('mark')];
  const caption = element('small', {}, oldAudience, audience, payer, tags);
  const hasPanel = first.audience || first.isAdded;
  const about = hasPanel
    ? button('about', onToggle, title, caption)
    : element('div', 'about', title, caption);
  const result = figure();
  const [working, note] = [element('small'), element('small')];
  const remark = element('small', 'remark');
  const problem = element('small', {
    class: 'problem',
    id: `problem-${first.line.id}`,
  });
  const formula = formulaView(first, problem.id, edit);
  const row = element('div', 'row', about, result.root);
  const details = [problem, working, note, remark];
  if (first.isBare) {
    result.root.append(element('div', {}, formula.root, result.amount));
  }
  if (first.parts.length === 0 && !hasPanel) {
    about.append(...details);
  } else {
    row.append(first.isBare ? '' : formula.root, ...details);
  }
  const root = element('li', 'line', row);
  root.classList.toggle('bare', first.isBare);
  root.classList.toggle('sum', first.isSum);
  root.classList.toggle('result', first.isAnswer);
  let panel: ReturnType<typeof itemPanel> | null = null;

  function update(now: Row, copy: Copy, isOpen: boolean): void {
    setAttribute(row, 'data-line', now.number);
    root.classList.toggle('changed', !!now.tags);
    root.classList.toggle('failed', now.failed && !now.waiting);
    root.classList.toggle('waiting', now.waiting);
    root.classList.toggle('open', isOpen);
    result.root.classList.toggle('evident', now.isEvident);
    setText(title, now.line.label);
    setText(oldAudience, now.oldAudience);
    setText(audience, now.audience);
    setText(payer, now.payer && `· paid by ${now.payer}`);
    setText(tags, now.tags);
    result.update(now.result, now.marks, now.was);
    setText(working, now.working);
    setText(note, now.note);
    setText(remark, now.remark);
    setText(problem, now.problem);
    formula.update(now);
    if (hasPanel) {
      setAttribute(about, 'aria-expanded', isOpen);
    }
    if (!isOpen) {
      panel?.root.remove();
      panel = null;
    } else if (!panel) {
      panel = itemPanel(now, copy.link.version.content.people, edit);
      root.append(panel.root);
    }
    panel?.update(now, copy);
  }

  return { root, update };
}

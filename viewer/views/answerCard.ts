import type { PersonRow, Summary } from '../model/summary';
import {
  button,
  element,
  setAttribute,
  setLength,
  setList,
  setSentences,
  setShown,
  setText,
} from './dom';
import { figure } from './figure';

function setReasons(list: Element, reasons: [string, string][]): void {
  setList(
    list,
    reasons,
    () => element('li', {}, element('bdi'), element('span')),
    (item, texts) =>
      texts.forEach((text, index) => setText(item.children[index]!, text)),
  );
}

/** What one person owes. A tap shows why. */
function personView(first: PersonRow) {
  let person = first;
  let isOpen = false;
  const [caption, payments] = [element('span'), element('small')];
  const owed = figure();
  const why = element('div', 'why');
  const head = button(
    'row',
    () => {
      isOpen = !isOpen;
      update(person);
      if (isOpen) {
        root.scrollIntoView({ block: 'nearest' });
      }
    },
    element('span', 'about', caption, payments),
    owed.root,
  );
  const root = element('li', { 'data-person': first.name }, head, why);

  function update(next: PersonRow): void {
    person = next;
    setText(caption, person.caption);
    setText(payments, person.payments);
    owed.update(person.amount, person.marks, person.was);
    setAttribute(head, 'aria-expanded', isOpen);
    root.classList.toggle('open', isOpen);
    const groups = isOpen ? person.explain() : [];
    if (groups[0]?.length === 0) {
      groups[0].push([`Nothing here is for ${person.name}.`, '']);
    }
    setList(why, groups, () => element('ul'), setReasons);
  }

  return { root, update };
}

/** The answer, who pays whom, and what was checked. */
export function answerCard(first: Summary) {
  const [label, caption] = [element('h2'), element('small')];
  const [was, result] = [element('s'), element('strong', 'amount')];
  const people = first.people.map(personView);
  const passed = element('p', 'passed');
  const problems = element('ul', 'problems');
  const checks = element('div', 'checks', passed, problems);
  const root = element(
    'section',
    'card answer',
    element(
      'div',
      'row total',
      element('div', 'about', label, caption),
      element('p', 'figure', was, result),
    ),
    element('ul', 'people', ...people.map(person => person.root)),
    checks,
  );

  function update(summary: Summary, waiting: Element[]): void {
    setText(label, summary.label);
    setText(caption, summary.caption);
    setText(was, summary.was);
    setText(result, summary.result);
    setLength(result, summary.result);
    people.forEach(
      (view, index) =>
        waiting.includes(view.root) || view.update(summary.people[index]!),
    );
    setText(passed, summary.passed);
    setSentences(problems, summary.problems);
    setShown(checks, summary.passed || summary.problems[0]);
  }

  return { root, update };
}

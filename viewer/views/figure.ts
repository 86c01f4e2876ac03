import { element, setLength, setText } from './dom';

/** An `<output>` between its currency marks, after the value that it had. */
export function figure() {
  const old = element('s');
  const [before, after] = [element('span'), element('span')];
  // One announcer speaks for the page, so that an edit is not fifty messages.
  const output = element('output', { 'aria-live': 'off' });
  const amount = element('span', 'amount', before, output, after);

  function update(result: string, marks: string[], was: string): void {
    setText(old, was);
    setText(before, marks[0] ?? '');
    setText(output, result);
    setText(after, marks[1] ?? '');
    setLength(amount, result + marks.join(''));
  }

  return { root: element('span', 'figure', old, amount), amount, update };
}

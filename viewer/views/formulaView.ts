import { referenceOf, type Token } from '../../src/core/formula/tokens';
import { plainText } from '../../src/core/text';
import {
  operandOf,
  textOf,
  type Edits,
  type Field,
  type Line,
} from '../model/line';
import { element } from './dom';

export type OnType = (field: Field, text: string) => void;

interface FormulaView {
  root: HTMLElement;
  update(edits: Edits): void;
}

function numberInput(name: string, describedBy: string): HTMLInputElement {
  const input = element('input', {
    type: 'text',
    inputmode: 'decimal',
    enterkeyhint: 'next',
    autocomplete: 'off',
    spellcheck: 'false',
    'aria-label': name,
    'aria-describedby': describedBy,
  });
  input.onfocus = () => input.select();
  return input;
}

function symbol(token: Token, lines: Line[]): HTMLElement {
  if (token.kind !== 'reference') {
    return element('span', { class: token.kind }, plainText(token.text));
  }
  const target = lines[referenceOf(token) - 1];
  return element(
    'span',
    { class: 'chip', title: target?.title ?? 'Missing line' },
    token.text,
  );
}

/** A formula in which every number is a field. */
export function formulaView(
  line: Line,
  lines: Line[],
  problemId: string,
  onType: OnType,
): FormulaView {
  const count = line.fields.length;
  const fields = line.fields.map((field, index) => {
    const position = count > 1 ? `, number ${index + 1} of ${count}` : '';
    const input = numberInput(line.title + position, problemId);
    input.oninput = () => onType(field, input.value);
    return { field, input, shown: null as string | null };
  });
  const inputs = new Map(
    fields.map(({ field, input }) => [field.token, input]),
  );

  const root = element('div', { class: 'formula', translate: 'no' });
  for (const token of line.tokens) {
    root.append(inputs.get(token) ?? symbol(token, lines));
  }

  function update(edits: Edits): void {
    for (const entry of fields) {
      const { field, input } = entry;
      const text = textOf(field, edits);
      if (text === entry.shown) {
        continue;
      }
      entry.shown = text;
      // Assigning the value while it is being typed would move the caret.
      if (input.value !== text) {
        input.value = text;
      }
      input.style.setProperty('--characters', String(text.length));
      input.setAttribute('aria-invalid', `${operandOf(field, edits) === null}`);
    }
  }

  return { root, update };
}

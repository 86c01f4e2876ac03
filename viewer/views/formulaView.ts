import { typeNumber } from '../model/copy';
import { negated, type Field } from '../model/fields';
import type { Row } from '../model/rows';
import type { Edit } from './billPage';
import {
  button,
  element,
  setAttribute,
  setLength,
  setText,
  setValue,
} from './dom';

/** A phone's decimal keyboard may have no minus, so one stands beside the focused field. */
function signKey(input: HTMLInputElement, onType: (text: string) => void) {
  const key = button(
    'button sign',
    () => {
      const { value, selectionStart, selectionEnd } = input;
      onType(negated(value));
      const shift = (at: number | null) =>
        Math.max(0, (at ?? 0) + input.value.length - value.length);
      input.focus();
      input.setSelectionRange(shift(selectionStart), shift(selectionEnd));
    },
    '±',
  );
  key.tabIndex = -1;
  setAttribute(key, 'aria-label', 'Change sign');
  // The field keeps its focus, and the keyboard stays open.
  key.onmousedown = event => event.preventDefault();
  return key;
}

/** A formula in which every number is a field. */
export function formulaView(first: Row, problemId: string, edit: Edit) {
  function numberInput({ id }: Field): HTMLInputElement {
    const input = element('input', {
      id,
      inputmode: 'decimal',
      enterkeyhint: 'next',
      placeholder: first.isAdded ? '0' : '',
      autocomplete: 'off',
      spellcheck: 'false',
      'aria-describedby': problemId,
    });
    const onType = (text: string) => edit(copy => typeNumber(copy, id, text));
    input.oninput = () => onType(input.value);
    // In WebKit, the tap that enters a field ends by dropping its selection.
    input.onmousedown = () => {
      input.onmouseup =
        document.activeElement === input
          ? null
          : event => {
              event.preventDefault();
              input.select();
            };
    };
    input.onfocus = () => {
      input.select();
      root.querySelector('.sign')?.remove();
      root.append(signKey(input, onType));
    };
    return input;
  }

  const nodes = first.parts.map(part =>
    typeof part === 'string' ? element('bdi') : numberInput(part),
  );
  const count = nodes.filter(node => node instanceof HTMLInputElement).length;
  const root = element('div', { class: 'formula', translate: 'no' }, ...nodes);

  function update({ parts, line }: Row): void {
    let position = 0;
    parts.forEach((part, index) => {
      const node = nodes[index]!;
      if (typeof part === 'string') {
        return setText(node, part);
      }
      const which = count > 1 ? `, number ${++position} of ${count}` : '';
      setValue(node as HTMLInputElement, part.text);
      setLength(node, part.text);
      setAttribute(node, 'aria-label', line.label + which);
      setAttribute(node, 'aria-invalid', !!part.problem);
    });
  }

  return { root, update };
}

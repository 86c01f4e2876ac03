type Child = Node | string;
type Tag = keyof HTMLElementTagNameMap;

/**
 * `attributes` may be just the class. String children become text nodes, so
 * nothing from a link is ever markup.
 */
export function element<Name extends Tag>(
  tag: Name,
  attributes: string | Record<string, string> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Name] {
  const node = document.createElement(tag);
  for (const [name, value] of Object.entries(
    typeof attributes === 'string' ? { class: attributes } : attributes,
  )) {
    node.setAttribute(name, value);
  }
  node.append(...children);
  return node;
}

export function button(
  className: string,
  onClick: (event: MouseEvent) => void,
  ...children: Child[]
): HTMLButtonElement {
  const node = element('button', className, ...children);
  node.onclick = onClick;
  return node;
}

// The setters leave alone what has not changed, to spare layout.

export function setText(node: Node, text: string): void {
  const target = (text && node.firstChild) || node;
  if (target.textContent !== text) {
    target.textContent = text;
  }
}

export function setAttribute(
  node: Element,
  name: string,
  value: string | number | boolean,
): void {
  if (node.getAttribute(name) !== String(value)) {
    node.setAttribute(name, String(value));
  }
}

/** Assigning the value while it is being typed would move the caret. */
export function setValue(input: HTMLInputElement, text: string): void {
  if (input.value !== text) {
    input.value = text;
  }
}

export function setShown(node: Element, isShown: unknown): void {
  node.toggleAttribute('hidden', !isShown);
}

/** Lets the styles fit a number's field or type size to its length. */
export function setLength(node: HTMLElement, text: string): void {
  node.style.setProperty('--characters', String(text.length));
}

/** Keeps one child for each item. */
export function setList<Item>(
  parent: Element,
  items: Item[],
  create: () => Element,
  update: (child: Element, item: Item) => void,
): void {
  items.forEach((item, index) =>
    update(parent.children[index] ?? parent.appendChild(create()), item),
  );
  while (parent.children[items.length]) {
    parent.lastChild!.remove();
  }
}

export function setSentences(list: Element, sentences: string[]): void {
  setList(list, sentences, () => element('li'), setText);
}

export function textField(label: string, onType: (text: string) => void) {
  const input = element('input', { autocomplete: 'off' });
  input.oninput = () => onType(input.value);
  return { root: element('label', 'text-field', label, input), input };
}

/** Enter moves to the next field, and after the last closes the keyboard. */
export function advanceOnEnter(form: HTMLElement): void {
  form.onkeydown = ({ key, target, isComposing }) => {
    if (key === 'Enter' && !isComposing && target instanceof HTMLInputElement) {
      const inputs = [...form.querySelectorAll('input')];
      inputs[inputs.indexOf(target) + 1]?.focus();
      target.blur();
    }
  };
}

export function pageHeader(title: string, lead: string): HTMLElement {
  return element(
    'header',
    {},
    element('h1', { tabindex: '-1' }, element('bdi', {}, title)),
    element('p', 'lead', lead),
  );
}

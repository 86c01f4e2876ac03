/** String children become text nodes, so nothing from a link is ever markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    node.setAttribute(name, value);
  }
  node.append(...children);
  return node;
}

/** Reuses the text node, and leaves it alone if unchanged, to spare layout. */
export function setText(node: Node, text: string): void {
  const target = (text && node.firstChild) || node;
  if (target.textContent !== text) {
    target.textContent = text;
  }
}

export function pageHeader(title: string, lead: string): HTMLElement {
  return element(
    'header',
    {},
    element('p', { class: 'eyebrow' }, 'Bill Calculator · Replay'),
    element('h1', { tabindex: '-1' }, element('bdi', {}, title)),
    element('p', { class: 'lead' }, lead),
  );
}

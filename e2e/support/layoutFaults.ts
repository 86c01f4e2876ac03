/**
 * Runs in the page, so it must be self-contained. Lists text and controls that
 * are clipped, overlapping, out of reach or too small for a thumb.
 */
export function layoutFaults() {
  const SLACK = 1;
  const faults = [];
  const nameOf = element =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const isShown = element =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest(
      '[inert], [aria-hidden="true"], [aria-label="Close modal"], [aria-label="Close menu"], #announcer',
    );

  const controls = [
    ...document.querySelectorAll(
      'button, input, textarea, [role=tab], [role=checkbox], [role=switch]',
    ),
  ]
    .filter(isShown)
    .map(element => ({ element, box: element.getBoundingClientRect() }));

  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement.closest('div');
    // Words of ordinary length, and numbers, must stay on one line.
    for (const word of element && isShown(node.parentElement)
      ? node.data.matchAll(/\d(?:E−?|[\d.,])*|\p{L}+/gu)
      : []) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const boxes = [...range.getClientRects()].filter(box => box.width > 0);
      if (
        boxes.length > 1 &&
        word[0].length <= 20 &&
        !element.closest('[data-testid=link]')
      ) {
        faults.push(`broken across lines: ${word[0]}`);
      }
      texts.push(...boxes.map(box => ({ element, box })));
    }
  }

  /** The part that shows now. Scrolling may hide the rest, but nothing else may. */
  function shownPart({ element, box }) {
    let [top, bottom, scrolls] = [box.top, box.bottom, false];
    for (let parent = element; parent; parent = parent.parentElement) {
      const { overflowY } = getComputedStyle(parent);
      const isControl = controls.some(control => control.element === parent);
      if (overflowY === 'visible' && !isControl) {
        continue;
      }
      const frame = parent.getBoundingClientRect();
      const isScroller = overflowY === 'auto' && !isControl;
      const outside = top < frame.top - SLACK || bottom > frame.bottom + SLACK;
      if (
        box.left < frame.left - SLACK ||
        box.right > frame.right + SLACK ||
        (outside && !isScroller && !scrolls)
      ) {
        faults.push(`clipped: ${nameOf(element)}`);
      }
      if (
        isScroller &&
        outside &&
        (frame.height < 44 || frame.bottom > innerHeight + SLACK) &&
        !scrolls
      ) {
        faults.push(`out of reach: ${nameOf(element)}`);
      }
      scrolls ||= isScroller;
      [top, bottom] = [
        Math.max(top, frame.top),
        Math.min(bottom, frame.bottom),
      ];
    }
    return { element, left: box.left, right: box.right, top, bottom };
  }

  // The add button floats over content that can scroll clear of it. A message
  // may cover the display's text, but never a control.
  const floats = ({ element }) =>
    element.closest('[data-testid=fab], [data-testid=toast]');
  const parts = [...controls, ...texts]
    .map(shownPart)
    .filter(part => !floats(part));
  const overlap = (a, b) => {
    const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return (
      across > SLACK &&
      down > SLACK &&
      !a.element.contains(b.element) &&
      !b.element.contains(a.element)
    );
  };
  for (const element of document.querySelectorAll('[data-testid=toast]')) {
    const message = shownPart({
      element,
      box: element.getBoundingClientRect(),
    });
    for (const control of isShown(element) ? controls.map(shownPart) : []) {
      if (overlap(message, control)) {
        faults.push(`under a message: ${nameOf(control.element)}`);
      }
    }
  }
  parts.forEach((a, index) => {
    for (const b of parts.slice(0, index)) {
      if (overlap(a, b)) {
        faults.push(`overlap: ${nameOf(a.element)} / ${nameOf(b.element)}`);
      }
    }
  });

  for (const { element, box } of controls) {
    if (!element.disabled && Math.min(box.width, box.height) < 43.9) {
      faults.push(`under 44: ${nameOf(element)}`);
    }
    if (
      element.matches('[aria-label^="Label"]') &&
      element.scrollHeight > element.clientHeight + SLACK
    ) {
      faults.push(`clipped: ${nameOf(element)}`);
    }
  }
  return [...new Set(faults)];
}

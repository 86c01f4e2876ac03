/** A page with no more rows than this is always drawn whole. */
const FEW_ROWS = 24;

/** The parts of a long page that a keystroke need not draw at once. */
export function partsOutOfSight(page: Element): Element[] {
  const parts = [...page.querySelectorAll('.line, [data-person], .reply')];
  return parts[FEW_ROWS + 1]
    ? parts.filter(part => {
        const { top, bottom } = part.getBoundingClientRect();
        return bottom < 0 || top > innerHeight;
      })
    : [];
}

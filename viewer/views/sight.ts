/** A page is drawn whole unless it has this many rows, or this many that an edit can change. */
const FEW_ROWS = 30;
const FEW_RESULTS = 15;

/** The parts of a long page that a keystroke need not draw at once. */
export function partsOutOfSight(page: Element): Element[] {
  const all = (lines: string) => [
    ...page.querySelectorAll(`${lines}, [data-person], .reply`),
  ];
  const parts = all('.line');
  return parts[FEW_ROWS] || all('.line:not(.bare)')[FEW_RESULTS]
    ? parts.filter(part => {
        const { top, bottom } = part.getBoundingClientRect();
        return bottom < 0 || top > innerHeight;
      })
    : [];
}

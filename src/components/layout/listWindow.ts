import { useDeferredValue } from 'react';

/** More rows than any phone shows at once. */
export const FIRST_SCREEN = 16;

/** How far beyond a list's edges rows are drawn, in points. Each of those adds to the cost of a key. */
export const DRAW_DISTANCE = 50;

/** How many rows of a list to mount. Those past the first screen follow after the first frame. */
export const useMountedRows = (rowsAbove: number): number =>
  useDeferredValue(Infinity, Math.max(0, FIRST_SCREEN - rowsAbove));

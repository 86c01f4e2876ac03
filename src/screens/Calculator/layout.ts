import { createContext, useContext } from 'react';
import type { Size } from '../../hooks/useSize';
import { touchTarget } from '../../theme/tokens';

/** In points. */
const DISPLAY = { least: 124, good: 170, leastBesideKeys: 110 };
const TALLEST_KEY = 76;
const WIDEST_ON_TABLET = 420;
/** The five modes in one row: their width, and the part of it that is text. */
const MODES = { width: 300, text: 200 };

/** Where the calculator's parts go. It depends on the screen alone, never on the mode. */
interface CalculatorLayout {
  /** The modes and the tool keys stand to the left of the display and digits. */
  sideBySide: boolean;
  /** The digits have five rows of four keys, and not four rows of five. */
  tallKeys: boolean;
  keyHeight: number;
  /** Only some of the tool keys show at a time, in this many columns. */
  foldedColumns: number | null;
  toolHeight: number;
  /** The display has room for little more than one line and its result. */
  tight: boolean;
  modes: Size;
  maxTextScale: number;
  maxModeTextScale: number;
}

interface Spacing {
  gap: number;
  gutter: number;
}

const clamp = (least: number, value: number, most: number) =>
  Math.max(least, Math.min(value, most));

/** The length of so many thumb-sized keys, each with its gap. */
const keysLength = (count: number, gap: number) => count * (touchTarget + gap);

const modeTextScale = (width: number) =>
  Math.max(1, 1 + (width - MODES.width) / MODES.text);

function stacked(area: Size, { gap, gutter }: Spacing): CalculatorLayout {
  const width = area.width - 2 * gutter;
  const free = area.height - keysLength(1, gap) - 2 * gap;
  // Scientific needs the most: four rows of tool keys.
  const tallKeys = free - keysLength(4 + 5, gap) >= DISPLAY.good;
  const folded = free - keysLength(4 + 4, gap) < DISPLAY.least;
  const rows = tallKeys ? 5 : 4;
  const rest = free - keysLength(folded ? 2 : 4, gap);
  const keyHeight = clamp(
    touchTarget,
    Math.floor((rest - DISPLAY.good) / rows) - gap,
    TALLEST_KEY,
  );
  const aboveKeys = free - rows * (keyHeight + gap);
  return {
    sideBySide: false,
    tallKeys,
    keyHeight,
    foldedColumns: folded ? 6 : null,
    toolHeight: touchTarget,
    tight: rest - rows * (keyHeight + gap) < DISPLAY.good,
    modes: { width, height: touchTarget },
    // Tip's display and head count fill 200 points at normal size.
    maxTextScale: Math.max(1, Math.min(aboveKeys / 200, width / 220)),
    maxModeTextScale: modeTextScale(width),
  };
}

function sideBySide(area: Size, { gap, gutter }: Spacing): CalculatorLayout {
  const both = area.width - 3 * gutter;
  const width = Math.min(
    Math.max(both / 2, MODES.width),
    both + gap - keysLength(5, gap),
  );
  const height = area.height - 2 * gap;
  const modesHeight = keysLength(width < MODES.width ? 2 : 1, gap) - gap;
  const forTools = height - modesHeight;
  const fits = (columns: number) => width + gap >= keysLength(columns, gap);
  const folded = !fits(5) || forTools < keysLength(5, gap);
  const keyHeight = clamp(
    touchTarget,
    Math.floor((height - DISPLAY.good) / 4) - gap,
    TALLEST_KEY,
  );
  const display = height - 4 * (keyHeight + gap);
  const toolRows = folded ? 3 : 5;
  return {
    sideBySide: true,
    tallKeys: false,
    keyHeight,
    foldedColumns: folded ? 4 : null,
    toolHeight: Math.min(Math.floor(forTools / toolRows) - gap, TALLEST_KEY),
    tight: display < DISPLAY.good,
    modes: { width, height: modesHeight },
    maxTextScale: Math.max(1, display / DISPLAY.leastBesideKeys),
    maxModeTextScale: modeTextScale(width),
  };
}

/** On a tablet the calculator is as wide as a phone, and the tape takes the rest. */
export const widthOnTablet = ({ width }: Size): number =>
  Math.min(WIDEST_ON_TABLET, Math.round(width * 0.54));

export const calculatorLayout = (
  area: Size,
  theme: Spacing & { landscape: boolean; tablet: boolean },
): CalculatorLayout =>
  (theme.landscape && !theme.tablet ? sideBySide : stacked)(area, theme);

export const LayoutContext = createContext(
  stacked({ width: 390, height: 780 }, { gap: 0, gutter: 0 }),
);

export const useLayout = (): CalculatorLayout => useContext(LayoutContext);

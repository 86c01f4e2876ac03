import type { NumberStyle } from '../../core/amount/style';

/** A sign and twelve digits. Longer texts get more, and narrower, cells. */
const FEWEST_CELLS = 13;
const PITCH = 26;
const DIGIT = { width: 15, height: 38, bar: 3.8, gap: 0.7, slant: 0.1 };
const EXPONENT_SCALE = 0.62;
const MARGIN = 3;
const HEIGHT = DIGIT.height + 11;

const GLYPHS: Partial<Record<string, string>> = {
  0: 'abcdef',
  1: 'bc',
  2: 'abdeg',
  3: 'abcdg',
  4: 'bcfg',
  5: 'acdfg',
  6: 'acdefg',
  7: 'abc',
  8: 'abcdefg',
  9: 'abcdfg',
  '−': 'g',
  E: 'adefg',
  r: 'eg',
  o: 'cdeg',
};

type Point = [x: number, y: number];

/** A bar with pointed ends, between two corners of the figure 8. */
function bar([x1, y1]: Point, [x2, y2]: Point): Point[] {
  const [dx, dy] = [Math.sign(x2 - x1), Math.sign(y2 - y1)];
  const half = DIGIT.bar / 2;
  const at = (x: number, y: number, along: number, across: number): Point => [
    x + dx * along + dy * across,
    y + dy * along + dx * across,
  ];
  const shoulder = DIGIT.gap + half;
  return [
    at(x1, y1, DIGIT.gap, 0),
    at(x1, y1, shoulder, half),
    at(x2, y2, -shoulder, half),
    at(x2, y2, -DIGIT.gap, 0),
    at(x2, y2, -shoulder, -half),
    at(x1, y1, shoulder, -half),
  ];
}

const box = (x: number, y: number, width: number, height: number): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

const { width: W, height: H } = DIGIT;
const MARK = { x: W + 2.5, y: H - 2, size: 6 };
const [LEFT, RIGHT] = [1.2, W - 1.2];

const SHAPES: Partial<Record<string, Point[]>> = {
  a: bar([LEFT, 0], [RIGHT, 0]),
  b: bar([RIGHT, 0], [RIGHT, H / 2]),
  c: bar([RIGHT, H / 2], [RIGHT, H]),
  d: bar([LEFT, H], [RIGHT, H]),
  e: bar([LEFT, H / 2], [LEFT, H]),
  f: bar([LEFT, 0], [LEFT, H / 2]),
  g: bar([LEFT, H / 2], [RIGHT, H / 2]),
  // The decimal mark is heavy, and a group mark is a hairline.
  '.': box(MARK.x, MARK.y, MARK.size, MARK.size),
  ',': [
    [MARK.x, MARK.y],
    [MARK.x + MARK.size, MARK.y],
    [MARK.x + MARK.size, MARK.y + MARK.size],
    [MARK.x + 1.5, HEIGHT - 2],
    [MARK.x - 0.5, HEIGHT - 2],
    [MARK.x + 2, MARK.y + MARK.size],
    [MARK.x, MARK.y + MARK.size],
  ],
  "'": box(W + 4.8, -2, 1.5, 6),
};

/** `shapes` names entries of SHAPES, drawn at the top of a cell. */
function draw(shapes: string, left: number, scale: number): string {
  return Array.from(shapes, name => {
    const points = (SHAPES[name] ?? []).map(([x, y]) => {
      const slanted = left + x * scale + (H - y * scale) * DIGIT.slant;
      return `${slanted.toFixed(1)} ${(y * scale + 2).toFixed(1)}`;
    });
    return `M${points.join('L')}Z`;
  }).join('');
}

/** There are few places and glyphs, and every key press draws most of them again. */
const drawn = new Map<string, string>();

function drawOnce(shapes: string, left: number, scale: number): string {
  const key = `${shapes} ${left} ${scale}`;
  const path = drawn.get(key) ?? draw(shapes, left, scale);
  drawn.set(key, path);
  return path;
}

interface Cell {
  shapes: string;
  scale: number;
}

function cellsOf(text: string, style: NumberStyle): Cell[] {
  const cells: Cell[] = [];
  let scale = 1;
  for (const character of text) {
    const last = cells[cells.length - 1];
    const glyph = GLYPHS[character];
    if (character === 'E' && last) {
      scale = EXPONENT_SCALE;
    }
    if (glyph) {
      cells.push({ shapes: glyph, scale });
    } else if (last) {
      last.shapes += character === style.decimal ? character : "'";
    }
  }
  return cells;
}

/** The lit and the unlit segments of a localized number, as two SVG paths. */
export function segmentsOf(text: string, style: NumberStyle) {
  const used = cellsOf(text, style);
  const room = FEWEST_CELLS - used.reduce((sum, cell) => sum + cell.scale, 0);
  const blanks = Array.from({ length: Math.max(0, Math.ceil(room)) }, () => ({
    shapes: '',
    scale: 1,
  }));
  let [lit, ghost, left] = ['', '', MARGIN];
  for (const { shapes, scale } of [...blanks, ...used]) {
    lit += drawOnce(shapes, left, scale);
    ghost += drawOnce('abcdefg', left, scale);
    left += PITCH * scale;
  }
  return { lit, ghost, viewBox: `0 0 ${left} ${HEIGHT}` };
}

export const LCD_ASPECT = (FEWEST_CELLS * PITCH + MARGIN) / HEIGHT;

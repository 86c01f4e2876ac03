import type { NumberStyle } from '../../core/amount/style';

/** A sign and twelve digits. Longer texts get more, and narrower, cells. */
const FEWEST_CELLS = 13;
const PITCH = 23;
/** A mark has room of its own, so that it touches no digit and parts the groups. */
const MARK_ROOM = 9;
const WIDTH = FEWEST_CELLS * PITCH + 3 * MARK_ROOM;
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

/** The cosines of the corners of a dodecagon. */
const CIRCLE = [1, 0.87, 0.5, 0, -0.5, -0.87, -1, -0.87, -0.5, 0, 0.5, 0.87];

/** A circle as a polygon, from its right going clockwise. */
const dot = (x: number, y: number, radius: number): Point[] =>
  CIRCLE.map((cosine, corner) => [
    x + radius * cosine,
    y + radius * CIRCLE[(corner + 9) % CIRCLE.length]!,
  ]);

const { width: W, height: H } = DIGIT;
const MARK = { x: (W + PITCH + MARK_ROOM) / 2, radius: 3.4 };
const [LEFT, RIGHT] = [1.2, W - 1.2];

const SHAPES: Partial<Record<string, Point[]>> = {
  a: bar([LEFT, 0], [RIGHT, 0]),
  b: bar([RIGHT, 0], [RIGHT, H / 2]),
  c: bar([RIGHT, H / 2], [RIGHT, H]),
  d: bar([LEFT, H], [RIGHT, H]),
  e: bar([LEFT, H / 2], [LEFT, H]),
  f: bar([LEFT, 0], [LEFT, H / 2]),
  g: bar([LEFT, H / 2], [RIGHT, H / 2]),
  // The decimal mark is a round dot on the baseline, and a group mark a tick at the top.
  '.': dot(MARK.x, H - 1, MARK.radius),
  ',': [
    ...dot(MARK.x, H - 2, MARK.radius).slice(3),
    [MARK.x + MARK.radius, H - 2],
    [MARK.x + 2, H + 4],
    [MARK.x - 2.5, HEIGHT - 3],
    [MARK.x - 1, H + 1],
  ],
  "'": [
    [MARK.x - 2.6, -2],
    [MARK.x + 1.6, -2],
    [MARK.x - 1, 9],
    [MARK.x - 2.6, 9],
  ],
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
  width: number;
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
      cells.push({ shapes: glyph, scale, width: PITCH * scale });
    } else if (last) {
      last.shapes += character === style.decimal ? character : "'";
      last.width += MARK_ROOM;
    }
  }
  return cells;
}

/** The lit and the unlit segments of a localized number, as two SVG paths. */
export function segmentsOf(text: string, style: NumberStyle) {
  const used = cellsOf(text, style);
  const room = Math.max(
    0,
    WIDTH - used.reduce((sum, cell) => sum + cell.width, 0),
  );
  const blanks = Array.from({ length: Math.floor(room / PITCH) }, () => ({
    shapes: '',
    scale: 1,
    width: PITCH,
  }));
  let [lit, ghost, left] = ['', '', MARGIN + (room % PITCH)];
  for (const { shapes, scale, width } of [...blanks, ...used]) {
    lit += drawOnce(shapes, left, scale);
    ghost += drawOnce('abcdefg', left, scale);
    left += width;
  }
  return { lit, ghost, viewBox: `0 0 ${left} ${HEIGHT}` };
}

export const LCD_ASPECT = (WIDTH + MARGIN) / HEIGHT;

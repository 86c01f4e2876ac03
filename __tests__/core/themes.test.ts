import { THEME_IDS } from '../../src/core/products';
import * as palettes from '../../src/theme/palettes';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['ground', 'surface', 'tint', 'changedGround'];
const GROUNDS_OF = {
  text: GROUNDS,
  muted: GROUNDS,
  changed: GROUNDS,
  success: ['ground', 'surface'],
  accent: [...GROUNDS, 'lcd'],
  error: [...GROUNDS, 'lcd'],
  lcdInk: ['lcd'],
  lcdMuted: ['lcd', 'ground'],
  ground: ['text', 'error'],
  onAccent: ['accent'],
};

test('there are seven themes, three of them dark', () => {
  expect(THEME_IDS.map(id => palettes[id].dark)).toEqual([
    false,
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
});

test.each(THEME_IDS)(
  'every text colour of %s reaches 4.5:1 on its backgrounds',
  id => {
    const faint = Object.entries(GROUNDS_OF).flatMap(([ink, grounds]) =>
      grounds
        .filter(
          ground => contrast(palettes[id][ink], palettes[id][ground]) < 4.5,
        )
        .map(ground => `${ink} on ${ground}`),
    );
    expect(faint).toEqual([]);
  },
);

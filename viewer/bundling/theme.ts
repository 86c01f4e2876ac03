import { indigo, midnight, type Palette } from '../../src/theme/palettes';
import {
  fontSize,
  opacity,
  radius,
  space,
  stroke,
  touchTarget,
} from '../../src/theme/tokens';

const kebab = (name: string) => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const px = (size: number) => `${size}px`;
/** Type follows the reader's text size; spacing does not, to leave it room. */
const rem = (size: number) => `${size / fontSize.body}rem`;

function variables<Value>(
  prefix: string,
  values: Record<string, Value>,
  format: (value: Value) => string = String,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${kebab(name)}:${format(value)};`)
    .join('');
}

function colors({ dark, ...palette }: Palette): string {
  return `color-scheme:${dark ? 'dark' : 'light'};${variables('', palette)}`;
}

const sizes = [
  variables('space-', space, px),
  variables('radius-', radius, px),
  variables('stroke-', stroke, px),
  variables('font-', fontSize, rem),
  variables('opacity-', opacity),
  variables('', { touchTarget }, px),
].join('');

/** The app's tokens as CSS variables. Print always takes the light palette. */
export const themeCss =
  `:root{${sizes}${colors(indigo)}}` +
  `@media screen and (prefers-color-scheme:dark){:root{${colors(midnight)}}}`;

/** An equals sign. Without an inline icon, browsers request one after load. */
export const iconAddress = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">' +
    `<rect width="32" height="32" rx="8" fill="${indigo.accent}"/>` +
    `<path d="M9 12h14M9 20h14" stroke="${indigo.onAccent}" stroke-width="3" stroke-linecap="round"/>` +
    '</svg>',
)}`;

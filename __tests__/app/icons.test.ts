import { ICONS } from '../../src/components/text/icons';

test('every icon is the one plain path that Icon draws', () => {
  const others = Object.entries(ICONS).filter(
    ([, { width, height, body }]) =>
      width !== 24 ||
      height !== 24 ||
      !/^<path fill="currentColor" d="[^"]+"\/>$/.test(body),
  );
  expect(others).toEqual([]);
});

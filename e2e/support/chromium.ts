import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The Chromium on PATH, if any. Without one, Playwright uses its own. */
export const chromiumOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser'].map(name => join(folder, name)),
  )
  .find(file => existsSync(file));

export const launchOptions = {
  executablePath: chromiumOnPath,
  args: ['--disable-quic', '--disable-gpu'],
};

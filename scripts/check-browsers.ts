// Runs the built viewer's main journey in WebKit and Firefox. WebKit needs a display.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startFirefox } from './browsers/firefox';
import { journey } from './browsers/journey';
import { startWebKit } from './browsers/webkit';

const BROWSERS = { WebKit: startWebKit, Firefox: startFirefox };
const TIME_LIMIT_MS = 600_000;

async function run() {
  const page = readFileSync('dist/r/index.html');
  const server = createServer((_request, response) =>
    response.setHeader('Content-Type', 'text/html').end(page),
  ).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  const { port } = server.address() as AddressInfo;

  for (const [name, start] of Object.entries(BROWSERS)) {
    const browser = await start();
    try {
      await journey(browser, `http://127.0.0.1:${port}/r/`);
      console.log(`The viewer's journey passes in ${name}.`);
    } catch (cause) {
      throw new Error(`The viewer's journey fails in ${name}.`, { cause });
    } finally {
      await browser.close();
    }
  }
}

setTimeout(() => {
  throw new Error('A browser has stopped answering.');
}, TIME_LIMIT_MS).unref();

run();

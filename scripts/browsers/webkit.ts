import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { ENGLISH, eventually, keyActions, type Browser } from './browser';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const COMMAND_LIMIT_MS = 120_000;

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** WebKitGTK's MiniBrowser, through plain WebDriver. It needs a display. */
export async function startWebKit(): Promise<Browser> {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
    env: { ...process.env, ...ENGLISH, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  await once(driver, 'spawn');
  process.on('exit', () => driver.kill());

  async function call(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(COMMAND_LIMIT_MS),
    });
    const { value } = await response.json();
    if (!response.ok) {
      throw new Error(`${path}: ${value.error} ${value.message}`);
    }
    return value;
  }

  await eventually(() => call('GET', '/status'));
  const { sessionId } = await call('POST', '/session', { capabilities: {} });
  const session = `/session/${sessionId}`;
  const post = (path: string, body = {}) => call('POST', session + path, body);

  return {
    open: url => post('/url', { url }),
    reload: () => post('/refresh'),
    evaluate: expression =>
      post('/execute/sync', { script: `return ${expression}`, args: [] }),
    async click(value) {
      const found = await post('/element', { using: 'css selector', value });
      await post(`/element/${found[ELEMENT]}/click`);
    },
    type: text => post('/actions', keyActions(text)),
    close: () => call('DELETE', session).finally(() => driver.kill()),
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ENGLISH, eventually, keyActions, type Browser } from './browser';

/** The page is at an IP address, and Firefox's own services then reach nothing. */
const PREFERENCES = 'user_pref("network.dns.disabled", true);\n';

/** The parts of a command's result that are used here. */
interface Result {
  context: string;
  nodes: { sharedId: string }[];
  result?: { value: string };
}

async function connect(address: string) {
  const socket = new WebSocket(address);
  await once(socket, 'open');
  let lastId = 0;
  return (method: string, params = {}) =>
    new Promise<Result>((resolve, reject) => {
      const id = ++lastId;
      socket.onclose = () => reject(new Error(`${method}: Firefox closed.`));
      socket.onmessage = ({ data }) => {
        const answer = JSON.parse(data);
        if (answer.id === id && answer.type === 'error') {
          reject(new Error(`${method}: ${answer.message}`));
        } else if (answer.id === id) {
          resolve(answer.result);
        }
      };
      socket.send(JSON.stringify({ id, method, params }));
    });
}

/** A stock Firefox, through its built-in WebDriver BiDi. */
export async function startFirefox(): Promise<Browser> {
  const profile = mkdtempSync(join(tmpdir(), 'firefox-'));
  writeFileSync(join(profile, 'user.js'), PREFERENCES);
  const firefox = spawn(
    process.env.FIREFOX ?? 'firefox-esr',
    ['--headless', '--profile', profile, '--remote-debugging-port=0'],
    { stdio: 'ignore', env: { ...process.env, ...ENGLISH, HOME: profile } },
  );
  await once(firefox, 'spawn');
  process.on('exit', () => firefox.kill());

  const { ws_port: port } = await eventually(async () =>
    JSON.parse(readFileSync(join(profile, 'WebDriverBiDiServer.json'), 'utf8')),
  );
  const send = await connect(`ws://127.0.0.1:${port}/session`);
  await send('session.new', { capabilities: {} });
  const { context } = await send('browsingContext.create', { type: 'tab' });
  const inTab = (method: string, params: object) =>
    send(method, { context, ...params });
  await inTab('browsingContext.setViewport', {
    viewport: { width: 390, height: 844 },
  });

  return {
    open: url => inTab('browsingContext.navigate', { url, wait: 'complete' }),
    reload: () => inTab('browsingContext.reload', { wait: 'complete' }),
    async evaluate(expression) {
      const { result } = await send('script.evaluate', {
        expression: `JSON.stringify(${expression})`,
        target: { context },
        awaitPromise: false,
      });
      return JSON.parse(result?.value ?? 'null');
    },
    async click(value) {
      const { nodes } = await inTab('browsingContext.locateNodes', {
        locator: { type: 'css', value },
      });
      const element = { sharedId: nodes[0]?.sharedId };
      const actions = [
        {
          type: 'pointerMove',
          x: 0,
          y: 0,
          origin: { type: 'element', element },
        },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ];
      await inTab('input.performActions', {
        actions: [{ type: 'pointer', id: 'mouse', actions }],
      });
    },
    type: text => inTab('input.performActions', keyActions(text)),
    async close() {
      if (firefox.kill()) {
        await once(firefox, 'exit');
      }
      rmSync(profile, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}

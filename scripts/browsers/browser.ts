import { setTimeout as sleep } from 'node:timers/promises';

/** The little that the journey needs of a browser. Clicks and keys are real input. */
export interface Browser {
  open(address: string): Promise<unknown>;
  reload(): Promise<unknown>;
  evaluate(expression: string): Promise<unknown>;
  click(selector: string): Promise<unknown>;
  /** Into whatever has the focus. */
  type(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

/** The journey expects a dot for decimals, whatever the machine's region. */
export const ENGLISH = { LC_ALL: 'C.UTF-8' };

/** Typing, as both WebDriver and WebDriver BiDi take it. */
export const keyActions = (text: string) => ({
  actions: [
    {
      type: 'key',
      id: 'keyboard',
      actions: [...text].flatMap(value => [
        { type: 'keyDown', value },
        { type: 'keyUp', value },
      ]),
    },
  ],
});

const PATIENCE_MS = 60_000;
const POLL_MS = 100;

/** Tries until `attempt` stops throwing, so that no step depends on the machine's speed. */
export async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_MS);
    }
  }
}

/**
 * Each open screen or overlay has an entry in the history, which knows its depth.
 * One that is closed in the app leaves its entry for the next to use, because
 * `history.back()` is asynchronous and would race with whatever opens next.
 */
const steps: { close(): void }[] = [];
let depth: number = history.state?.depth ?? 0;
history.replaceState({ depth }, '');

window.addEventListener('popstate', ({ state }) => {
  const before = depth;
  // An entry without a depth is a link that was put into the address bar.
  depth = state?.depth ?? depth + 1;
  history.replaceState({ depth }, '');
  if (depth >= before) {
    return;
  }
  const top = steps[steps.length - 1];
  if (top) {
    top.close();
  } else {
    history.go(-depth - 1);
  }
});

export function addBackSteps(
  layer: 'screen' | 'overlay',
  count: number,
  close: () => void,
) {
  const added = Array.from({ length: count }, () => ({ close }));
  steps.splice(layer === 'screen' ? 0 : steps.length, 0, ...added);
  while (depth < steps.length) {
    history.pushState({ depth: ++depth }, '');
  }
  return () => added.forEach(step => steps.splice(steps.indexOf(step), 1));
}

/** The flag that React sets on a fiber whose component it has called. */
const PERFORMED_WORK = 1;

let rendered = [];

function collect(fiber, inDisplay) {
  const inside = inDisplay || fiber.memoizedProps?.testID === 'display';
  const { name, displayName } = fiber.type?.render ?? fiber.type ?? {};
  // eslint-disable-next-line no-bitwise
  if (fiber.flags & PERFORMED_WORK) {
    rendered.push({ name: displayName ?? name, inDisplay: inside });
  }
  // React reuses the children of a subtree that it skipped, flags and all.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      collect(child, inside);
    }
  }
}

// React reports each commit to its developer tools. Import this before the renderer.
global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_, root) => collect(root.current, false),
};

/** Every component that React rendered while `act` ran. */
async function rendersDuring(act) {
  rendered = [];
  await act();
  return rendered;
}

module.exports = { rendersDuring };

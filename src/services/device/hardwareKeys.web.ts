const SHORTCUTS: Partial<Record<string, string>> = {
  c: 'Copy',
  v: 'Paste',
  z: 'Undo',
};
const NAMED_KEYS = /^(Enter|Backspace|Delete|Escape|ArrowLeft|ArrowRight)$/;

/** After Tab, Enter belongs to the control in focus and not to "=". */
let tabbing = false;
window.addEventListener('pointerdown', () => (tabbing = false), true);
window.addEventListener(
  'keydown',
  ({ key }) => (tabbing ||= key === 'Tab'),
  true,
);

function nameOf(event: KeyboardEvent): string | undefined {
  const { key, target } = event;
  if (
    target instanceof HTMLInputElement ||
    target instanceof HTMLTextAreaElement
  ) {
    return undefined;
  }
  // AltGr, which types ^ and ² on some layouts, reports Ctrl and Alt.
  const shortcut = event.ctrlKey || event.metaKey || event.altKey;
  if (shortcut && !event.getModifierState('AltGraph')) {
    return getSelection()?.toString() ? undefined : SHORTCUTS[key];
  }
  if (key === 'Dead' && event.code === 'Backquote') {
    return '^';
  }
  const ours = /^\S$/.test(key) || NAMED_KEYS.test(key);
  return ours && !(key === 'Enter' && tabbing) ? key : undefined;
}

export function onHardwareKey(listener: (key: string) => void): () => void {
  const handle = (event: KeyboardEvent) => {
    const name = nameOf(event);
    if (name) {
      tabbing = false;
      event.preventDefault();
      event.stopPropagation();
      listener(name);
    }
  };
  window.addEventListener('keydown', handle, true);
  return () => window.removeEventListener('keydown', handle, true);
}

import { isInside } from '../../core/doubleTap';
import { PRESS } from './press';

const LONG_PRESS_MS = 500;

/** All that a finger causes on a key. React would spend more on them than on the key's own work. */
const EVENTS = [
  'pointerover',
  'pointerdown',
  'touchstart',
  'gotpointercapture',
  'pointerup',
  'pointercancel',
  'lostpointercapture',
  'pointerout',
  'touchend',
  'click',
  'contextmenu',
] as const;

type Listeners = {
  [Type in (typeof EVENTS)[number]]?: (event: DocumentEventMap[Type]) => void;
};

const keys = new WeakMap<Element, Listeners>();

// After the double-tap guard, which listens on the window, and before React.
EVENTS.forEach(<Type extends keyof Listeners>(type: Type) =>
  document.addEventListener(
    type,
    event => {
      const key =
        event.target instanceof Element && event.target.closest('button');
      const listeners = key && keys.get(key);
      if (listeners) {
        event.stopPropagation();
        listeners[type]?.(event);
      }
    },
    { capture: true },
  ),
);

/**
 * Follows fingers, the mouse and the keyboard on a key, without a render. A
 * finger acts as it lifts, so two thumbs can overlap, which gives no click.
 */
export function followPresses(
  key: HTMLElement,
  press: () => void,
  /** Answers whether the key has a long press. */
  hold: () => boolean,
) {
  const { style } = key.firstElementChild as HTMLElement;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let box: DOMRect | undefined;
  let spent = false;
  const release = () => {
    clearTimeout(timer);
    style.opacity = '';
  };
  keys.set(key, {
    pointerdown({ button }) {
      if (button === 0) {
        box = key.getBoundingClientRect();
        style.opacity = `${1 - PRESS.fade}`;
        spent = false;
        timer = setTimeout(() => (spent = hold()), LONG_PRESS_MS);
      }
    },
    pointerup: release,
    pointerout({ relatedTarget }) {
      if (!key.contains(relatedTarget as Node | null)) {
        release();
      }
    },
    // The finger has begun to scroll.
    pointercancel: () => (spent = true),
    touchend(event) {
      const { clientX: x, clientY: y } = event.changedTouches[0]!;
      // A tap that the browser has moved onto the key from just beside it comes as a click.
      if (event.cancelable && box && isInside({ x, y }, box)) {
        event.preventDefault();
        // As a click would, so that a field's keyboard closes.
        (document.activeElement as HTMLElement | null)?.blur();
        if (!spent) {
          press();
        }
      }
    },
    // A click from a keyboard or a screen reader counts no presses.
    click: ({ detail: clicks }) => (clicks && spent) || press(),
    contextmenu: event => event.preventDefault(),
  });
  return () => {
    release();
    keys.delete(key);
  };
}

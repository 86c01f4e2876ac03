import { useEffect, type ReactNode } from 'react';
import { areRelated, createDoubleTapGuard } from '../../core/doubleTap';

const touchOf = ({ x, y, timeStamp: time }: MouseEvent) => ({ x, y, time });

function controlAt({ x, y }: MouseEvent): Element {
  const element = document.elementFromPoint(x, y) ?? document.body;
  return element.closest('button, input, textarea, [tabindex="0"]') ?? element;
}

function guardTaps(signal: AbortSignal) {
  const guard = createDoubleTapGuard<Element>();
  let down:
    | { event: PointerEvent; control: Element; stray: boolean }
    | undefined;
  let ignoring = false;

  /** Runs `decide` before any control hears of the event. */
  function intercept<Type extends keyof WindowEventMap>(
    type: Type,
    decide?: (event: WindowEventMap[Type]) => void,
  ) {
    const listener = (event: WindowEventMap[Type]) => {
      decide?.(event);
      if (ignoring) {
        event.stopPropagation();
        if (type === 'mousedown' || type === 'click') {
          event.preventDefault();
        }
      }
    };
    window.addEventListener(type, listener, { capture: true, signal });
  }

  intercept('pointerdown', event => {
    const control = controlAt(event);
    down = { event, control, stray: guard.start(touchOf(event), control) };
    ignoring = down.stray && event.pointerType !== 'mouse';
  });
  intercept('touchstart');
  intercept('pointerup', event => guard.end(touchOf(event)));
  intercept('touchend');
  intercept('mousedown', ({ detail: clicks }) => {
    if (down?.event.pointerType === 'mouse') {
      ignoring = down.stray && clicks > 1;
    } else if (down) {
      // A browser clicks after a touch, on whatever that touch has opened by then.
      ignoring ||= !areRelated(down.control, controlAt(down.event));
    }
  });
  // A click from a keyboard or a screen reader counts no presses.
  intercept('click', ({ detail: clicks }) => (ignoring &&= clicks > 0));
}

/** Stops a stray second tap at the window, so that no control gets it. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  useEffect(() => {
    const listening = new AbortController();
    guardTaps(listening.signal);
    return () => listening.abort();
  }, []);
  return children;
}

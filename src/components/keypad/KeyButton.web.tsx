import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { isInside } from '../../core/doubleTap';
import { PRESS, type KeyButtonProps } from './press';
import { useStyles } from './styles/Keys.styles';

const LONG_PRESS_MS = 500;

/**
 * Follows fingers, the mouse and the keyboard on a key, without a render. A
 * finger acts as it lifts, so two thumbs can overlap, which gives no click.
 */
function followPresses(
  key: HTMLElement,
  press: () => void,
  /** Answers whether the key has a long press. */
  hold: () => boolean,
) {
  const listening = new AbortController();
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ) => key.addEventListener(type, listener, { signal: listening.signal });
  const { style } = key.firstElementChild as HTMLElement;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let spent = false;

  on('pointerdown', ({ button }) => {
    if (button === 0) {
      style.opacity = `${1 - PRESS.fade}`;
      style.transform = `scale(${1 - PRESS.shrink})`;
      spent = false;
      timer = setTimeout(() => (spent = hold()), LONG_PRESS_MS);
    }
  });
  const release = () => {
    clearTimeout(timer);
    style.opacity = style.transform = '';
  };
  on('pointerup', release);
  on('pointerleave', release);
  // The finger has begun to scroll.
  on('pointercancel', () => (spent = true));
  on('touchend', event => {
    const { clientX: x, clientY: y } = event.changedTouches[0]!;
    // A tap that the browser has moved onto the key from just beside it comes as a click.
    if (event.cancelable && isInside({ x, y }, key.getBoundingClientRect())) {
      event.preventDefault();
      // As a click would, so that a field's keyboard closes.
      (document.activeElement as HTMLElement | null)?.blur();
      if (!spent) {
        press();
      }
    }
  });
  // A click from a keyboard or a screen reader counts no presses.
  on('click', ({ detail: clicks }) => (clicks && spent) || press());
  on('contextmenu', event => event.preventDefault());

  return () => {
    clearTimeout(timer);
    listening.abort();
  };
}

/** A browser has no UI thread, and each frame of a fade costs a fifth of a key, so this one springs back at once. */
export function KeyButton({
  name,
  selected,
  capStyle,
  onPress,
  longPress,
  children,
}: KeyButtonProps) {
  const press = useLatestCallback(onPress);
  const hold = useLatestCallback(() => {
    longPress?.run();
    return !!longPress;
  });
  const ref = useRef<View & HTMLElement>(null);
  useLayoutEffect(
    () => followPresses(ref.current!, press, hold),
    [press, hold],
  );
  return (
    <View
      ref={ref}
      role="button"
      aria-label={name}
      aria-pressed={selected}
      style={useStyles().key}
    >
      <View style={capStyle}>{children}</View>
    </View>
  );
}

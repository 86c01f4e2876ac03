import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { followPresses } from './keyEvents.web';
import type { KeyButtonProps } from './press';
import { useStyles } from './styles/Keys.styles';

/** A browser has no UI thread, and each frame of a fade costs a fifth of a key, so this one only dims. */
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

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardRoom } from '../layout/KeyboardRoom';
import { useStyles } from './styles/Overlay.styles';

/** The room of a dialog or sheet: the whole screen, less the keyboard. */
export function AboveKeyboard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <KeyboardRoom
      role="dialog"
      aria-modal
      aria-label={title}
      style={styles.cover}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardRoom>
  );
}

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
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
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      style={styles.cover}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

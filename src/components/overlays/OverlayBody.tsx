import type { ReactNode } from 'react';
import { View, ScrollView } from 'react-native';
import { ThemedText } from '../text/ThemedText';
import { FocusScope } from './FocusScope';
import { useStyles } from './styles/Overlay.styles';

export interface OverlayProps {
  title: string;
  /** For rows, which bring their own margins. */
  flush?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The title and scrolling content of a dialog or sheet. */
export function OverlayBody({
  title,
  flush,
  open,
  corner,
  onClose,
  children,
}: OverlayProps & { open: boolean; corner?: ReactNode }) {
  const styles = useStyles();
  return (
    <FocusScope open={open} onEscape={onClose} style={styles.scope}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.header}>
          <ThemedText
            role="heading"
            aria-level={1}
            variant="figure"
            style={styles.fill}
          >
            {title}
          </ThemedText>
          {corner}
        </View>
        <View style={flush ? styles.flush : styles.body}>{children}</View>
      </ScrollView>
    </FocusScope>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../buttons/ButtonRow';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/TotalBar.styles';

interface Props {
  label: string;
  total: string;
  testID: string;
  /** The buttons. */
  children: ReactNode;
}

/** A footer with a sum and what to do with it, in one row where that fits. */
export function TotalBar({ label, total, testID, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.total}>
        <ThemedText variant="overline" tone="muted">
          {label}
        </ThemedText>
        <ThemedText testID={testID} variant="bigFigure">
          {total}
        </ThemedText>
      </View>
      <View style={styles.buttons}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

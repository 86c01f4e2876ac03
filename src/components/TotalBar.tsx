import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonRow } from './Buttons';
import { useStyles } from './styles/TotalBar.styles';
import { Txt } from './Txt';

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
        <Txt variant="overline" tone="muted">
          {label}
        </Txt>
        <Txt testID={testID} variant="bigFigure">
          {total}
        </Txt>
      </View>
      <View style={styles.buttons}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

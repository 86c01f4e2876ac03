import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/Field.styles';

/** Fields side by side, which wrap when the text is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

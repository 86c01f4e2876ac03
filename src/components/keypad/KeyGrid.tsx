import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Key } from '../../core/keypad/keys';
import { faceOf, type Face } from './faces';
import { KeyCap } from './KeyCap';
import { useStyles } from './styles/Keys.styles';

/** An element in a row is a key with a behaviour of its own; give it a `key`. */
export type KeyRows = (Key | ReactElement)[][];

interface Props {
  rows: KeyRows;
  look?: Face['look'];
  /** Whether the rows share the spare height. */
  grows?: boolean;
  onKey(key: Key): void;
}

export const KeyGrid = memo(({ rows, look, grows, onKey }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.grid, grows && styles.grows]}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(key =>
            typeof key === 'string' ? (
              <KeyCap
                key={key}
                {...faceOf(key, look)}
                feel={key}
                onPress={() => onKey(key)}
              />
            ) : (
              key
            ),
          )}
        </View>
      ))}
    </View>
  );
});

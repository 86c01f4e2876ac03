import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Key } from '../../core/keypad/keys';
import { faceOf, type Face } from './faces';
import { KeyCap } from './KeyCap';
import { useStyles } from './styles/Keys.styles';

/** An element is a key with a behaviour of its own; give it a `key`. */
export type KeyCell = Key | ReactElement;

interface Props {
  rows: KeyCell[][];
  look?: Face['look'];
  /** Without it, a row is as high as a thumb needs. */
  rowHeight?: number;
  onKey(key: Key): void;
}

export const KeyGrid = memo(({ rows, look, rowHeight, onKey }: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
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

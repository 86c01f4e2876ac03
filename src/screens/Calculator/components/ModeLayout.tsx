import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { keyFromHardware } from '../../../core/keypad/keys';
import { useHardwareKeys } from '../../../hooks/useHardwareKeys';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  copyDisplay,
  pasteDisplay,
  pressKey,
} from '../../../store/calculatorActions';
import { useTheme } from '../../../theme/theme';
import { useStyles } from '../styles/Calculator.styles';

/** Larger text makes the display too tall to keep in view above the keys. */
const LARGEST_PINNED_SCALE = 1.3;

interface Props {
  display: ReactNode;
  controls: ReactNode;
  keys: ReactNode;
}

/** Arranges a mode that has a keypad, and feeds it from a hardware keyboard. */
export function ModeLayout({ display, controls, keys }: Props) {
  const styles = useStyles();
  const { landscape, textScale } = useTheme();
  const dispatch = useAppDispatch();

  useHardwareKeys(name => {
    const key = keyFromHardware(name);
    if (key) {
      dispatch(pressKey(key));
    } else if (name === 'Copy' || name === 'Paste') {
      dispatch(name === 'Copy' ? copyDisplay() : pasteDisplay());
    }
  });

  if (landscape) {
    return (
      <View style={styles.sides}>
        <ScrollView style={styles.side} contentContainerStyle={styles.column}>
          {display}
          {controls}
        </ScrollView>
        <ScrollView
          style={styles.wideSide}
          contentContainerStyle={[styles.column, styles.rightColumn]}
        >
          {keys}
        </ScrollView>
      </View>
    );
  }
  const pinned = textScale <= LARGEST_PINNED_SCALE;
  return (
    <>
      {pinned && <View style={styles.pinned}>{display}</View>}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.column}
      >
        {!pinned && display}
        {controls}
        {keys}
      </ScrollView>
    </>
  );
}

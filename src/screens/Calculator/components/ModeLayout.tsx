import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { keyFromHardware } from '../../../core/keypad/keys';
import { useHardwareKeys } from '../../../hooks/useHardwareKeys';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  copyDisplay,
  pasteDisplay,
  pressKey,
} from '../../../store/calculator/actions';
import { useTheme } from '../../../theme/theme';
import { Display, type DisplayProps } from '../display/Display';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Calculator.styles';

interface Props extends DisplayProps {
  /** They scroll where they must, and so never push a key away. */
  controls?: ReactNode;
  tools?: ReactNode;
  keys: ReactNode;
}

/**
 * Arranges a mode that has a keypad, and feeds it from a hardware keyboard.
 * The keys stand at the bottom, and the display takes what is left.
 */
export function ModeLayout({ controls, tools, keys, ...display }: Props) {
  const styles = useStyles();
  const { sideBySide, modes } = useLayout();
  const dispatch = useAppDispatch();

  // On a tablet, a correction on the tape beside it takes the keyboard.
  const { tablet } = useTheme();
  const lent = useAppSelector(state => tablet && !!state.tapeView.correction);

  useHardwareKeys(name => {
    const key = keyFromHardware(name);
    if (lent) {
      return;
    }
    if (key) {
      dispatch(pressKey(key));
    } else if (name === 'Copy' || name === 'Paste') {
      dispatch(name === 'Copy' ? copyDisplay() : pasteDisplay());
    }
  });

  const secondary = controls ? (
    <ScrollView
      alwaysBounceVertical={false}
      style={sideBySide ? styles.fill : styles.controls}
      contentContainerStyle={styles.stack}
    >
      {sideBySide && <View style={styles.subDisplay}>{display.sub}</View>}
      {controls}
    </ScrollView>
  ) : (
    tools
  );

  return sideBySide ? (
    <View style={styles.sides}>
      <View
        style={[styles.left, { width: modes.width, marginTop: modes.height }]}
      >
        {secondary}
      </View>
      <View style={styles.right}>
        <Display {...display} sub={null} />
        {keys}
      </View>
    </View>
  ) : (
    <View style={styles.column}>
      <Display {...display} />
      {secondary}
      {keys}
    </View>
  );
}

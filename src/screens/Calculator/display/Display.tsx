import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import { Toast } from '../../../components/messages/Toast';
import { useDrag, useTaps } from '../../../hooks/useGestures';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  copyDisplay,
  pasteDisplay,
  pressKey,
} from '../../../store/calculator/actions';
import { useStyles } from '../styles/Display.styles';
import { DisplayHeader } from './DisplayHeader';
import { KeyboardActions } from './KeyboardActions';

export interface DisplayProps {
  caption?: string;
  /** Takes the place of the memory lights and the caption. */
  status?: ReactNode;
  /** A Readout that follows the store by itself, so that a key leaves the rest alone. */
  readout: ReactNode;
  /** A button at the top right. */
  corner?: ReactNode;
  /** The sub-display. */
  sub?: ReactNode;
}

/** Tap copies, double tap pastes, and a sideways drag moves the caret. */
export function Display({
  caption,
  status,
  readout,
  corner,
  sub,
}: DisplayProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const gestures = useCompetingGestures(
    useDrag('horizontal', step =>
      dispatch(pressKey(step > 0 ? 'right' : 'left')),
    ),
    useTaps(
      () => dispatch(copyDisplay()),
      () => dispatch(pasteDisplay()),
    ),
  );
  return (
    <View testID="lcd" style={styles.display}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.glass}>
          <DisplayHeader caption={caption} status={status} />
          {readout}
          {sub && <View style={styles.sub}>{sub}</View>}
        </View>
      </GestureDetector>
      <KeyboardActions />
      <View style={styles.corner}>{corner}</View>
      <Toast style={styles.toast} />
    </View>
  );
}

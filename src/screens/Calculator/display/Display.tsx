import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { useSidewaysDrag, useTaps } from '../../../hooks/useGestures';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  copyDisplay,
  pasteDisplay,
  pressKey,
} from '../../../store/calculatorActions';
import { useStyles } from '../styles/Display.styles';
import { DISPLAY_ACTIONS, KeyboardActions } from './DisplayActions';
import { MemoryLights } from './MemoryLights';

interface Props {
  caption?: string;
  sub?: ReactNode;
  /** A Readout that follows the store by itself, so that a key leaves the rest alone. */
  children: ReactNode;
}

/** Tap copies, double tap pastes, and a sideways drag moves the caret. */
export function Display({ caption, sub, children }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const gestures = useCompetingGestures(
    useSidewaysDrag(way => dispatch(pressKey(way))),
    useTaps(
      () => dispatch(copyDisplay()),
      () => dispatch(pasteDisplay()),
    ),
  );
  return (
    <View style={styles.display}>
      <Spread>
        <MemoryLights />
        {caption && (
          <Txt variant="overline" tone="lcdMuted">
            {caption}
          </Txt>
        )}
      </Spread>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
      {sub && <View style={styles.sub}>{sub}</View>}
      <KeyboardActions />
    </View>
  );
}

const NAMED_ACTIONS = DISPLAY_ACTIONS.map(({ name, label }) => ({
  name,
  label,
}));

/** The formula and the digits, which a screen reader reads as `words`. */
export function Readout({
  words,
  children,
}: {
  words: string;
  children: ReactNode;
}) {
  const dispatch = useAppDispatch();
  return (
    <View
      accessible
      testID="display"
      role="group"
      aria-label={words}
      accessibilityActions={NAMED_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = DISPLAY_ACTIONS.find(
          ({ name }) => name === nativeEvent.actionName,
        );
        return action && dispatch(action.thunk());
      }}
      style={useStyles().main}
    >
      {children}
    </View>
  );
}

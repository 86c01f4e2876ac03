import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../../hooks/useStore';
import { useStyles } from '../styles/Display.styles';
import { DISPLAY_ACTIONS } from './displayActions';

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
      style={useStyles().readout}
    >
      {children}
    </View>
  );
}

import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppDispatch } from '../../../hooks/useStore';
import { useStyles } from '../styles/Display.styles';
import { DISPLAY_ACTIONS } from './displayActions';

/** A browser has no accessibility actions, so they are buttons that show on focus. */
export function KeyboardActions() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [focused, setFocused] = useState(false);
  return Platform.OS === 'web' ? (
    <View style={[styles.keyboardActions, !focused && styles.unseen]}>
      {DISPLAY_ACTIONS.map(({ name, label, thunk }) => (
        <Touchable
          key={name}
          onPress={() => dispatch(thunk())}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        >
          <ThemedText variant="captionStrong" tone="accent">
            {label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  ) : null;
}

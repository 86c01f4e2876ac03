import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  pressMemoryKey,
  copyDisplay,
  pasteDisplay,
} from '../../../store/calculatorActions';
import type { Thunk } from '../../../store/state';
import { useStyles } from '../styles/Display.styles';

/** The gestures, by name. */
export const DISPLAY_ACTIONS: {
  name: string;
  label: string;
  thunk(): Thunk;
}[] = [
  { name: 'copy', label: 'Copy result', thunk: copyDisplay },
  { name: 'paste', label: 'Paste', thunk: pasteDisplay },
  { name: 'forget', label: 'Clear memory', thunk: () => pressMemoryKey('MC') },
];

/** A browser has no accessibility actions, so they are buttons that show on focus. */
export function KeyboardActions() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [focused, setFocused] = useState(false);
  return Platform.OS === 'web' ? (
    <View style={[styles.keyboardActions, !focused && styles.unseen]}>
      {DISPLAY_ACTIONS.map(({ name, label, thunk }) => (
        <Tap
          key={name}
          onPress={() => dispatch(thunk())}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        >
          <Txt variant="captionStrong" tone="accent">
            {label}
          </Txt>
        </Tap>
      ))}
    </View>
  ) : null;
}

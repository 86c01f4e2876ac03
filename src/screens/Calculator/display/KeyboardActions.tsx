import { memo, useState } from 'react';
import { Platform, View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { useStyles } from '../styles/Display.styles';

export interface NamedAction {
  name: string;
  label: string;
  run(): void;
}

/** A browser has no accessibility actions, so they are buttons that show on focus. */
export const KeyboardActions = memo(
  ({ actions }: { actions: NamedAction[] }) => {
    const styles = useStyles();
    const [focused, setFocused] = useState(false);
    return Platform.OS === 'web' ? (
      <View style={[styles.keyboardActions, !focused && styles.unseen]}>
        {actions.map(({ name, label, run }) => (
          <Tap
            key={name}
            onPress={run}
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
  },
);

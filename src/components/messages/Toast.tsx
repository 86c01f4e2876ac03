import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { announce } from '../../services/device/announce';
import { toastEnded } from '../../store/ui/slice';
import { Touchable } from '../buttons/Touchable';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Toast.styles';

const SHOWN_MS = { plain: 2500, perCharacter: 25, withUndo: 7000 };

/**
 * The current message. Each screen gives it a place of its own, clear of every
 * control, and it ends when that screen leaves the front.
 */
export function Toast({ style }: { style?: ViewStyle }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const toast = useAppSelector(state => (focused ? state.ui.toast : null));

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announce(toast.text);
    return () => {
      dispatch(toastEnded(toast.id));
    };
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const { id, text, undo } = toast;
  const { plain, perCharacter, withUndo } = SHOWN_MS;
  const end = () => dispatch(toastEnded(id));
  return (
    <View
      role="region"
      aria-label="Message"
      style={[style ?? styles.place, !undo && styles.seeThrough]}
    >
      <Snackbar
        key={id}
        visible
        testID="toast"
        elevation={0}
        duration={undo ? withUndo : plain + perCharacter * text.length}
        onDismiss={end}
        accessibilityLiveRegion="none"
        wrapperStyle={styles.wrapper}
        style={styles.surface}
        contentStyle={styles.content}
      >
        <View style={styles.row}>
          <ThemedText variant="small" tone="inverse" style={styles.text}>
            {text}
          </ThemedText>
          {undo && (
            <Touchable
              onPress={() => {
                end();
                dispatch(undo);
              }}
            >
              <ThemedText variant="action" tone="inverse">
                Undo
              </ThemedText>
            </Touchable>
          )}
        </View>
      </Snackbar>
    </View>
  );
}

import { useEffect } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { announce } from '../services/announce';
import { toastEnded } from '../store/uiSlice';
import { useStyles } from './styles/Shell.styles';
import { Tap } from './Tap';
import { Txt } from './Txt';

const SHOWN_MS = { plain: 2500, perCharacter: 25, withUndo: 7000 };

export function ToastHost() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.ui.toast);
  const end = () => dispatch(toastEnded());

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announce(toast.text);
    const { plain, perCharacter, withUndo } = SHOWN_MS;
    const ms = toast.undo ? withUndo : plain + perCharacter * toast.text.length;
    const timer = setTimeout(() => dispatch(toastEnded()), ms);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const { text, undo } = toast;
  return (
    <View
      role="region"
      aria-label="Message"
      style={[styles.toastLayer, !undo && styles.seeThrough]}
    >
      <Snackbar
        visible
        testID="toast"
        duration={Infinity}
        onDismiss={end}
        accessibilityLiveRegion="none"
        wrapperStyle={styles.toastPlace}
        contentStyle={styles.toastContent}
      >
        <View style={styles.toast}>
          <Txt variant="small" tone="inverse" style={styles.toastText}>
            {text}
          </Txt>
          {undo && (
            <Tap
              onPress={() => {
                end();
                dispatch(undo);
              }}
            >
              <Txt variant="action" tone="inverse">
                Undo
              </Txt>
            </Tap>
          )}
        </View>
      </Snackbar>
    </View>
  );
}

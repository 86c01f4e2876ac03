import { useEffect } from 'react';
import { Modal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../buttons/IconButton';
import { AboveKeyboard } from './AboveKeyboard';
import { OverlayBody, type OverlayProps } from './OverlayBody';
import { OVERLAY_MS, useStyles } from './styles/Overlay.styles';

export function SlidingSheet({
  tall,
  ...props
}: OverlayProps & { open: boolean; tall?: boolean }) {
  const styles = useStyles();
  const { title, open, onClose } = props;
  const { height } = useTheme().viewport;
  const below = useSharedValue(useReducedMotion() ? 0 : height);
  useEffect(() => {
    below.set(
      withTiming(open ? 0 : height, {
        duration: OVERLAY_MS,
        easing: (open ? Easing.out : Easing.in)(Easing.cubic),
      }),
    );
  }, [below, open, height]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: below.get() }],
  }));
  return (
    <AboveKeyboard title={title}>
      <Modal
        visible={open}
        onDismiss={onClose}
        style={styles.bottom}
        contentContainerStyle={[styles.sheetRoom, tall && styles.fill]}
      >
        <Animated.View testID="sheet" style={[styles.sheet, slide]}>
          <SafeAreaView
            edges={['left', 'right', 'bottom']}
            style={styles.scope}
          >
            <OverlayBody
              {...props}
              corner={
                <IconButton icon="close" label="Close" onPress={onClose} />
              }
            />
          </SafeAreaView>
        </Animated.View>
      </Modal>
    </AboveKeyboard>
  );
}

import { Dialog } from 'react-native-paper';
import { useOverlay } from '../../hooks/useOverlay';
import { AboveKeyboard } from './AboveKeyboard';
import { OverlayBody, type OverlayProps } from './OverlayBody';
import { useStyles } from './styles/Overlay.styles';

/** Stands in the middle of the screen for as long as it is rendered. */
export function DialogBox(props: OverlayProps) {
  const styles = useStyles();
  useOverlay(
    open => (
      <AboveKeyboard title={props.title}>
        <Dialog visible={open} onDismiss={props.onClose} style={styles.dialog}>
          <OverlayBody {...props} open={open} />
        </Dialog>
      </AboveKeyboard>
    ),
    props.onClose,
  );
  return null;
}

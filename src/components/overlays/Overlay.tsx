import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOverlay } from '../../hooks/useOverlay';
import { IconButton } from '../buttons/IconButton';
import { ThemedText } from '../text/ThemedText';
import { FocusScope } from './FocusScope';
import { useStyles } from './styles/Overlay.styles';

interface Props {
  title: string;
  /** A sheet rises from the bottom; a dialog stands in the middle. */
  form?: 'sheet' | 'tallSheet' | 'dialog';
  /** For rows, which bring their own margins. */
  flush?: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. Its children live in a portal, which is
 * outside navigation and a render late, so a text field's state belongs in them.
 */
export function Overlay({
  title,
  form = 'sheet',
  flush,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const isDialog = form === 'dialog';
  useOverlay(onClose);
  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={title}
        behavior="padding"
        style={styles.cover}
      >
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={isDialog ? styles.middle : styles.bottom}
            contentContainerStyle={[styles.surface, styles[form]]}
          >
            <FocusScope onEscape={onClose} style={styles.scope}>
              <SafeAreaView
                edges={isDialog ? [] : ['left', 'right', 'bottom']}
                style={styles.scope}
              >
                <ScrollView keyboardShouldPersistTaps="handled">
                  <View style={styles.header}>
                    <ThemedText
                      role="heading"
                      aria-level={1}
                      variant="figure"
                      style={styles.fill}
                    >
                      {title}
                    </ThemedText>
                    {!isDialog && (
                      <IconButton
                        icon="close"
                        label="Close"
                        onPress={onClose}
                      />
                    )}
                  </View>
                  <View style={flush ? styles.flush : styles.body}>
                    {children}
                  </View>
                </ScrollView>
              </SafeAreaView>
            </FocusScope>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

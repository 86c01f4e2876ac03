import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { StorageNotice } from '../messages/StorageNotice';
import { Toast } from '../messages/Toast';
import { ThemedText } from '../text/ThemedText';
import { KeyboardRoom } from './KeyboardRoom';
import { useStyles } from './styles/ScreenFrame.styles';

/** A longer title is set smaller, so that the bar leaves room for the screen. */
const SHORT_TITLE = 20;

interface Props {
  title?: string;
  /** Only a screen that covers the tabs has a way back. */
  onBack?(): void;
  /** A tap on the title. */
  onRename?(): void;
  actions?: ReactNode;
  footer?: ReactNode;
  /** A keypad that stays put: below the body, or beside it in landscape. */
  dock?: ReactNode;
  /** The body takes a tablet's whole width, and places messages itself. */
  bare?: boolean;
  /** It stands inside another screen, which has the safe areas and messages. */
  pane?: boolean;
  children: ReactNode;
}

/** A screen: safe areas, app bar, body and a footer bar for its main buttons. */
export function ScreenFrame({
  title,
  onBack,
  onRename,
  actions,
  footer,
  dock,
  bare,
  pane,
  children,
}: Props) {
  const styles = useStyles();
  const { landscape, compact, textScale } = useTheme();
  const showsMessages = !bare && !pane;
  const besideTabs: Edge = landscape ? 'bottom' : 'left';
  const edges: Edge[] | undefined = onBack
    ? undefined
    : ['top', 'right', besideTabs];
  const heading = title && (
    <ThemedText
      role="heading"
      aria-level={pane ? 2 : 1}
      variant={
        title.length > SHORT_TITLE || (dock && compact && textScale > 1)
          ? 'longTitle'
          : 'title'
      }
      style={[styles.title, !onBack && styles.inset]}
    >
      {title}
    </ThemedText>
  );
  return (
    <SafeAreaView edges={pane ? [] : edges} style={styles.frame}>
      <KeyboardRoom style={[styles.fill, !bare && styles.column]}>
        {title && (
          <Appbar style={styles.bar}>
            {onBack && (
              <IconButton icon="arrow-left" label="Back" onPress={onBack} />
            )}
            {onRename ? (
              <Touchable
                aria-label={`${title}, rename`}
                style={styles.fill}
                onPress={onRename}
              >
                {heading}
              </Touchable>
            ) : (
              <View style={styles.fill}>{heading}</View>
            )}
            {actions}
          </Appbar>
        )}
        <View style={styles.docked}>
          <View style={styles.body}>
            {showsMessages && <StorageNotice style={styles.notice} />}
            <View style={styles.fill}>{children}</View>
            {showsMessages && <Toast />}
          </View>
          {dock}
        </View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardRoom>
    </SafeAreaView>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { StorageNotice } from '../messages/StorageNotice';
import { Toast } from '../messages/Toast';
import { AppBar, type AppBarProps } from './AppBar';
import { KeyboardRoom } from './KeyboardRoom';
import { useStyles } from './styles/ScreenFrame.styles';

interface Props extends Partial<AppBarProps> {
  footer?: ReactNode;
  /** A keypad that stays put: below the body, or beside it in landscape. */
  dock?: ReactNode;
  /** The body takes a tablet's whole width, and places messages itself. */
  bare?: boolean;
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
  return (
    <SafeAreaView edges={pane ? [] : edges} style={styles.frame}>
      <KeyboardRoom style={[styles.fill, !bare && styles.column]}>
        {title && (
          <AppBar
            title={title}
            onBack={onBack}
            onRename={onRename}
            actions={actions}
            pane={pane}
            crowded={!!dock && compact && textScale > 1}
          />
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

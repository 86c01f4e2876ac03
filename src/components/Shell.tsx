import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../hooks/useStore';
import { selectThemeId } from '../store/selectors';
import { ConfirmHost } from './ConfirmHost';
import { CrashGuard } from './CrashGuard';
import { StorageNotice } from './StorageNotice';
import { useStyles } from './styles/Shell.styles';
import { ThemeHost } from './ThemeHost';
import { ToastHost } from './ToastHost';

/** Out of reach of the keyboard and screen readers while an overlay is open. */
function Backdrop({ children }: { children: ReactNode }) {
  const covered = useAppSelector(state => state.ui.overlays > 0);
  return (
    <View
      role="main"
      aria-hidden={covered}
      {...{ inert: covered }}
      style={useStyles().fill}
    >
      <StorageNotice />
      {children}
    </View>
  );
}

/** What stands around every screen: theme, overlays, messages, a crash guard. */
export function Shell({ children }: { children: ReactNode }) {
  return (
    <ThemeHost themeId={useAppSelector(selectThemeId)}>
      <CrashGuard>
        <Portal.Host>
          <ConfirmHost>
            <Backdrop>{children}</Backdrop>
          </ConfirmHost>
        </Portal.Host>
      </CrashGuard>
      <ToastHost />
    </ThemeHost>
  );
}

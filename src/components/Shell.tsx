import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../hooks/useStore';
import { selectThemeId } from '../store/selectors';
import { ConfirmHost } from './ConfirmHost';
import { CrashGuard } from './CrashGuard';
import { Reachable } from './Reachable';
import { StorageNotice } from './StorageNotice';
import { ThemeHost } from './ThemeHost';
import { ToastHost } from './ToastHost';

function Backdrop({ children }: { children: ReactNode }) {
  const covered = useAppSelector(state => state.ui.overlays > 0);
  return (
    <Reachable role="main" when={!covered}>
      <StorageNotice />
      {children}
    </Reachable>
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

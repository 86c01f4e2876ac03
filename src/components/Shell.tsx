import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../hooks/useStore';
import { selectThemeId } from '../store/selectors';
import { ConfirmHost } from './ConfirmHost';
import { CrashGuard } from './CrashGuard';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Reachable } from './Reachable';
import { ThemeHost } from './ThemeHost';

function Backdrop({ children }: { children: ReactNode }) {
  const covered = useAppSelector(state => state.ui.overlays > 0);
  return (
    <Reachable role="main" when={!covered}>
      {children}
    </Reachable>
  );
}

/** What stands around every screen: theme, overlays and guards. */
export function Shell({ children }: { children: ReactNode }) {
  return (
    <ThemeHost themeId={useAppSelector(selectThemeId)}>
      <DoubleTapGuard>
        <CrashGuard>
          <Portal.Host>
            <ConfirmHost>
              <Backdrop>{children}</Backdrop>
            </ConfirmHost>
          </Portal.Host>
        </CrashGuard>
      </DoubleTapGuard>
    </ThemeHost>
  );
}

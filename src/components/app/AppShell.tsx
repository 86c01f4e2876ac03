import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../../hooks/useStore';
import { selectThemeId } from '../../store/purchases/selectors';
import { ConfirmProvider } from '../overlays/ConfirmProvider';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ErrorBoundary } from './ErrorBoundary';
import { InertView } from './InertView';
import { ThemeProvider } from './ThemeProvider';

/** What stands around every screen: theme, overlays and guards. */
export function AppShell({ children }: { children: ReactNode }) {
  const covered = useAppSelector(state => state.ui.overlays > 0);
  return (
    <ThemeProvider themeId={useAppSelector(selectThemeId)}>
      <DoubleTapGuard>
        <ErrorBoundary>
          <Portal.Host>
            <ConfirmProvider>
              <InertView role="main" inert={covered}>
                {children}
              </InertView>
            </ConfirmProvider>
          </Portal.Host>
        </ErrorBoundary>
      </DoubleTapGuard>
    </ThemeProvider>
  );
}

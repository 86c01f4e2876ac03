import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectThemeId } from '../../store/purchases/selectors';
import { ConfirmProvider } from '../overlays/ConfirmProvider';
import { OverlayProvider } from '../overlays/OverlayProvider';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeProvider } from './ThemeProvider';

/** What stands around every screen: theme, overlays and guards. */
export function AppShell({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider themeId={useAppSelector(selectThemeId)}>
      <DoubleTapGuard>
        <ErrorBoundary>
          <OverlayProvider>
            <ConfirmProvider>{children}</ConfirmProvider>
          </OverlayProvider>
        </ErrorBoundary>
      </DoubleTapGuard>
    </ThemeProvider>
  );
}

import { Provider } from 'react-redux';
import { AppShell } from '../components/app/AppShell';
import { ThemeProvider } from '../components/app/ThemeProvider';
import { ScrollPage } from '../components/layout/ScrollPage';
import { EmptyMessage } from '../components/messages/EmptyMessage';
import { INCLUDED_THEME } from '../core/products';
import { useOpenedStore } from '../hooks/useOpenedStore';
import { Navigator } from './Navigator';

/** No screen is shown, and nothing is written, until storage has been read. */
export function StorageGate() {
  const { state, retry } = useOpenedStore();
  if (state === 'opening') {
    return null;
  }
  return state === 'failed' ? (
    <ThemeProvider themeId={INCLUDED_THEME}>
      <ScrollPage role="main">
        <EmptyMessage
          icon="database-alert-outline"
          title="Your data could not be read."
          advice="Nothing was changed or deleted."
          action={{ label: 'Try again', onPress: retry }}
        />
      </ScrollPage>
    </ThemeProvider>
  ) : (
    <Provider store={state}>
      <AppShell>
        <Navigator />
      </AppShell>
    </Provider>
  );
}

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Blank } from './src/components/Blank';
import { Page } from './src/components/Frame';
import { Shell } from './src/components/Shell';
import { ThemeHost } from './src/components/ThemeHost';
import { INCLUDED_THEME } from './src/core/products';
import { useOpenedStore } from './src/hooks/useOpenedStore';
import { Navigator } from './src/navigation/Navigator';

/** No screen is shown, and nothing is written, until storage has been read. */
function StorageGate() {
  const { state, retry } = useOpenedStore();
  if (state === 'opening') {
    return null;
  }
  return state === 'failed' ? (
    <ThemeHost themeId={INCLUDED_THEME}>
      <Page role="main">
        <Blank
          icon="database-alert-outline"
          title="Your data could not be read."
          advice="Nothing was changed or deleted."
          action={{ label: 'Try again', onPress: retry }}
        />
      </Page>
    </ThemeHost>
  ) : (
    <Provider store={state}>
      <Shell>
        <Navigator />
      </Shell>
    </Provider>
  );
}

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StorageGate />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageGate } from './src/navigation/StorageGate';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StorageGate />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageGate } from './src/navigation/StorageGate';
// Metro loads a module only when it is first used, and this one has to listen from the start.
import './src/services/launch';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StorageGate />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

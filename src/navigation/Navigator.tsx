import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { LinkProblemScreen } from '../screens/LinkProblem/LinkProblemScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { TermsScreen } from '../screens/Terms/TermsScreen';
import { ThemesScreen } from '../screens/Themes/ThemesScreen';
import { ExportScreen } from '../screens/Transfer/ExportScreen';
import { ImportScreen } from '../screens/Transfer/ImportScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { LaunchRouter } from './LaunchRouter';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator() {
  const { colors } = useTheme();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={useBrowserBack()}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="LinkProblem" component={LinkProblemScreen} />
        <Stack.Screen name="Themes" component={ThemesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
      {ready && <LaunchRouter />}
    </NavigationContainer>
  );
}

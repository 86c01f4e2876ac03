import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { Reachable } from '../components/Reachable';
import { CalculatorScreen } from '../screens/Calculator/CalculatorScreen';
import { EditorScreen } from '../screens/Editor/EditorScreen';
import { LinkProblemScreen } from '../screens/LinkProblem/LinkProblemScreen';
import { ReplaysScreen } from '../screens/Replays/ReplaysScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { TapeScreen } from '../screens/Tape/TapeScreen';
import { TermsScreen } from '../screens/Terms/TermsScreen';
import { ThemesScreen } from '../screens/Themes/ThemesScreen';
import { UnevenScreen } from '../screens/Uneven/UnevenScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { LaunchRouter } from './LaunchRouter';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const TapeStack = createNativeStackNavigator<{ Entries: undefined }>();

const ownHeader = { headerShown: false };
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** A tab that is not chosen stays mounted behind the one that is. */
function TabScene({ children }: { children: ReactNode }) {
  return <Reachable when={useIsFocused()}>{children}</Reachable>;
}

const tabLayout = ({ children }: { children: ReactNode }) => (
  <TabScene>{children}</TabScene>
);

function TapeTab() {
  return (
    <TapeStack.Navigator screenOptions={ownHeader}>
      <TapeStack.Screen name="Entries" component={TapeScreen} />
    </TapeStack.Navigator>
  );
}

function Tabs() {
  const tabBarPosition = useTheme().landscape ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={tabLayout}
      screenOptions={{ ...ownHeader, tabBarPosition }}
    >
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Tape" component={TapeTab} />
      <Tab.Screen name="Replays" component={ReplaysScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { colors } = useTheme();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={ownHeader}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Uneven" component={UnevenScreen} />
        <Stack.Screen name="LinkProblem" component={LinkProblemScreen} />
        <Stack.Screen name="Themes" component={ThemesScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
      {ready && <LaunchRouter />}
    </NavigationContainer>
  );
}

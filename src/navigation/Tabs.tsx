import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CalculatorScreen } from '../screens/Calculator/CalculatorScreen';
import { ReplaysScreen } from '../screens/Replays/ReplaysScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { TapeTab } from './TapeTab';

const Tab = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const tabLayout = ({ children }: { children: ReactNode }) => (
  <TabScene>{children}</TabScene>
);

export function Tabs() {
  const tabBarPosition = useTheme().landscape ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Tape" component={TapeTab} />
      <Tab.Screen name="Replays" component={ReplaysScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

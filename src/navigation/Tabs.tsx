import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/text/Icon';
import { CalculatorScreen } from '../screens/Calculator/CalculatorScreen';
import { ReplaysScreen } from '../screens/Replays/ReplaysScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { iconSize } from '../theme/tokens';
import type { TabRoutes } from './routes';
import { TAB_PADDING, useStyles } from './styles/Tabs.styles';
import { TabScene } from './TabScene';
import { TapeTab } from './TapeTab';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, [idle: IconName, chosen: IconName]> = {
  Calculator: ['calculator-variant-outline', 'calculator-variant'],
  Tape: ['receipt-text-outline', 'receipt-text'],
  Replays: ['link-box-variant-outline', 'link-box-variant'],
  Settings: ['cog-outline', 'cog'],
};

/** On a narrower screen the keys need the room of the rail's labels. */
const NARROWEST_WITH_LABELS = 720;

const tabLayout = ({ children }: { children: ReactNode }) => (
  <TabScene>{children}</TabScene>
);

const iconOf =
  (name: keyof TabRoutes) =>
  ({ focused }: { focused: boolean }) =>
    (
      <Icon
        name={ICONS[name][focused ? 1 : 0]}
        tone={focused ? 'accent' : 'muted'}
      />
    );

/** Along the bottom, or a rail at the side in landscape. */
export function Tabs() {
  const styles = useStyles();
  const { landscape, viewport, colors } = useTheme();
  const { left, bottom } = useSafeAreaInsets();
  const height = iconSize.md + styles.label.lineHeight + TAB_PADDING + bottom;
  const placement = landscape
    ? ({
        tabBarPosition: 'left',
        tabBarVariant: 'material',
        tabBarShowLabel: viewport.width >= NARROWEST_WITH_LABELS,
        tabBarStyle: { paddingStart: left, paddingEnd: 0 },
        tabBarItemStyle: styles.railItem,
        tabBarActiveBackgroundColor: colors.tint,
      } as const)
    : { tabBarStyle: { height } };
  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      screenOptions={({ route }) => ({
        ...placement,
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: iconOf(route.name),
        tabBarIconStyle: styles.icon,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
      })}
    >
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Tape" component={TapeTab} />
      <Tab.Screen name="Replays" component={ReplaysScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

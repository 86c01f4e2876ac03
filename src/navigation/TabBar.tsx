import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Touchable } from '../components/buttons/Touchable';
import { Icon, type IconName } from '../components/text/Icon';
import { ThemedText } from '../components/text/ThemedText';
import { useTheme } from '../theme/theme';
import type { TabRoutes } from './routes';
import { useStyles } from './styles/TabBar.styles';

const TABS: [name: keyof TabRoutes, idle: IconName, current: IconName][] = [
  ['Calculator', 'calculator-variant-outline', 'calculator-variant'],
  ['Tape', 'receipt-text-outline', 'receipt-text'],
  ['Replays', 'link-box-variant-outline', 'link-box-variant'],
  ['Settings', 'cog-outline', 'cog'],
];

/** On a narrower screen the keys need the room of the rail's labels. */
const NARROWEST_WITH_LABELS = 720;

/** Along the bottom, or a rail at the side in landscape. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { landscape, viewport } = useTheme();
  const labelled = !landscape || viewport.width >= NARROWEST_WITH_LABELS;
  return (
    <SafeAreaView
      role="tablist"
      edges={['left', 'bottom', landscape ? 'top' : 'right']}
      style={styles.bar}
    >
      {TABS.map(([name, idle, current]) => {
        const chosen = state.routes[state.index]?.name === name;
        const tone = chosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={chosen}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={chosen ? current : idle} tone={tone} />
            {labelled && (
              <ThemedText
                tone={tone}
                style={chosen ? styles.chosenLabel : styles.label}
              >
                {name}
              </ThemedText>
            )}
          </Touchable>
        );
      })}
    </SafeAreaView>
  );
}

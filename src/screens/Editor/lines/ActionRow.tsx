import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { ThemedText } from '../../../components/text/ThemedText';
import { useStyles } from '../styles/Line.styles';

interface Props {
  actions: ({ label: string; name?: string; onPress(): void } | false)[];
  /** How far a drag has moved it. */
  shift?: number;
}

/** Ways to add lines, standing where those will go. */
export function ActionRow({ actions, shift = 0 }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.actions, { transform: [{ translateY: shift }] }]}>
      {actions.map(
        action =>
          action && (
            <Touchable
              key={action.label}
              aria-label={action.name ?? action.label}
              style={styles.action}
              onPress={action.onPress}
            >
              <ThemedText variant="smallStrong" tone="accent">
                {action.label}
              </ThemedText>
            </Touchable>
          ),
      )}
    </View>
  );
}

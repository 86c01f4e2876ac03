import { View } from 'react-native';
import { Icon } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/SegmentedControl.styles';
import { Touchable } from './Touchable';

export interface Segment<T> {
  value: T;
  label: string;
  /** The accessible name, where it is longer than the label. */
  name?: string;
  locked?: boolean;
}

interface Props<T> {
  name: string;
  segments: readonly Segment<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** Outlined choices. The chosen one has a tint and a heavier outline. */
export function SegmentedControl<T>({
  name,
  segments,
  value,
  onChange,
}: Props<T>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.row}>
      {segments.map(segment => {
        const chosen = segment.value === value;
        return (
          <Touchable
            key={String(segment.value)}
            aria-label={`${segment.name ?? segment.label}${
              segment.locked ? ', locked' : ''
            }`}
            selected={chosen}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <ThemedText
              variant="overline"
              tone={chosen ? 'accent' : 'muted'}
              style={styles.label}
            >
              {segment.label}
            </ThemedText>
            {segment.locked && (
              <View style={styles.lock}>
                <Icon name="lock" tone="muted" size="xs" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

import { memo } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { MEMORY_SLOTS } from '../../../core/keypad/memory';
import { useAppSelector } from '../../../hooks/useStore';
import { useStyles } from '../styles/Display.styles';

/** A filled light holds a value; the outlined slot is the selected one. */
export const MemoryLights = memo(() => {
  const styles = useStyles();
  const { selected, values } = useAppSelector(state => state.keypad.memories);
  return (
    <View style={styles.lights}>
      {MEMORY_SLOTS.map(slot => (
        <View
          key={slot}
          accessible
          role="img"
          aria-label={`${slot} ${
            values[slot] === undefined ? 'empty' : 'in use'
          }`}
          style={[styles.slot, slot === selected && styles.selected]}
        >
          <View
            style={[styles.light, values[slot] !== undefined && styles.lit]}
          />
          <ThemedText
            style={styles.slotName}
            tone={slot === selected ? 'lcdInk' : 'lcdMuted'}
          >
            {slot}
          </ThemedText>
        </View>
      ))}
    </View>
  );
});

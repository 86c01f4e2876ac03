import { memo } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components/Txt';
import { useAppSelector } from '../../../hooks/useStore';
import { MEMORY_SLOTS } from '../../../core/keypad/memory';
import { useStyles } from '../styles/Display.styles';

/** A filled light holds a value; the underlined slot is the selected one. */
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
          style={styles.slot}
        >
          <View
            style={[styles.light, values[slot] !== undefined && styles.lit]}
          />
          <Txt
            variant="captionStrong"
            tone="lcdMuted"
            style={slot === selected && styles.selected}
          >
            {slot}
          </Txt>
        </View>
      ))}
    </View>
  );
});

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { TextButton } from '../../../components/buttons/TextButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import { formatDay, localDay, noonOf } from '../../../core/calendar';
import { useTheme } from '../../../theme/theme';
import { useStyles } from '../styles/Replays.styles';

interface Props {
  label: string;
  /** YYYY-MM-DD, or empty for none. */
  day: string;
  onChange(day: string): void;
}

/** Android has a dialog of its own; iOS gets its calendar in a sheet. */
export function DayField({ label, day, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const value = day ? noonOf(day) : new Date();
  const shown = day ? formatDay(day) : 'Any';
  const onValueChange = (_: unknown, date: Date) => onChange(localDay(date));
  const pick = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ value, onValueChange })
      : setOpen(true);
  const done = () => {
    onChange(localDay(value));
    setOpen(false);
  };
  return (
    <View style={styles.day}>
      <ThemedText variant="overline" tone="muted">
        {label}
      </ThemedText>
      <Touchable
        aria-label={`${label}: ${shown}`}
        style={styles.dayButton}
        onPress={pick}
      >
        <ThemedText>{shown}</ThemedText>
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            display="inline"
            value={value}
            accentColor={colors.accent}
            themeVariant={colors.dark ? 'dark' : 'light'}
            onValueChange={onValueChange}
          />
          <TextButton label="Done" onPress={done} />
        </Sheet>
      )}
    </View>
  );
}

import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { useTheme } from '../../../theme/theme';
import { browserDayInput, useStyles } from '../styles/Replays.styles';

interface Props {
  label: string;
  day: string;
  onChange(day: string): void;
}

export function DayField({ label, day, onChange }: Props) {
  return (
    <View style={useStyles().day}>
      <ThemedText variant="overline" tone="muted">
        {label}
      </ThemedText>
      <input
        type="date"
        aria-label={label}
        value={day}
        style={browserDayInput(useTheme())}
        onChange={event => onChange(event.target.value)}
      />
    </View>
  );
}

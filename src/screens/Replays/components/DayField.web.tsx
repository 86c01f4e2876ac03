import { View } from 'react-native';
import { Txt } from '../../../components/Txt';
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
      <Txt variant="overline" tone="muted">
        {label}
      </Txt>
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

import { View } from 'react-native';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { FieldRow } from '../../../components/fields/FieldRow';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Extra } from '../../../core/replay/uneven';
import { styles } from '../styles/Uneven.styles';
import { AmountField } from './AmountField';

const MEASURES = [
  { value: false, label: 'Amount' },
  { value: true, label: '%', name: 'Percent' },
];

export function ExtraFields({
  label,
  extra,
  onChange,
}: {
  label: string;
  extra: Extra;
  onChange(extra: Extra): void;
}) {
  return (
    <FieldRow>
      <AmountField
        label={label}
        value={extra.text}
        onChangeText={text => onChange({ ...extra, text })}
      />
      <View style={styles.stack}>
        <ThemedText variant="overline" tone="muted">
          Given as
        </ThemedText>
        <SegmentedControl
          name={`${label} as`}
          segments={MEASURES}
          value={extra.isPercent}
          onChange={isPercent => onChange({ ...extra, isPercent })}
        />
      </View>
    </FieldRow>
  );
}

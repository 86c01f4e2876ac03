import { View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import { forParts } from '../../../core/bill/people';
import { labelOf, partsOf, type Line } from '../../../core/replay/model';
import { useAppDispatch } from '../../../hooks/useStore';
import { editLine } from '../../../store/editor/actions';
import type { LineOptionProps } from '../props';
import { PartsRow } from './PartsRow';
import { PayerChips } from './PayerChips';

const AUDIENCES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'proportion', label: 'In proportion' },
  { value: null, label: 'Nobody' },
] as const;

export function AudienceSheet({
  onClose,
  ...props
}: LineOptionProps & { onClose(): void }) {
  const { replay, line, index } = props;
  const dispatch = useAppDispatch();
  const choose = (audience: Line['for']) =>
    dispatch(editLine(replay.id, line.id, { for: audience }));
  const parts =
    line.for === 'everyone'
      ? Object.fromEntries(replay.people.map(({ id }) => [id, 1]))
      : partsOf(line);
  return (
    <Sheet title={`Who is ${labelOf(line, index)} for?`} onClose={onClose}>
      <ChipRow>
        {AUDIENCES.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === line.for}
            onPress={() => choose(value)}
          />
        ))}
      </ChipRow>
      <ThemedText variant="caption" tone="muted">
        In proportion is for tax, tip or a coupon: it follows what each person
        had. Parts split unevenly, such as two of the three beers.
      </ThemedText>
      <View>
        <SectionTitle>Parts</SectionTitle>
        {replay.people.map(({ id, name }) => (
          <PartsRow
            key={id}
            name={name}
            parts={parts[id] ?? 0}
            onChange={count => choose(forParts({ ...parts, [id]: count }))}
          />
        ))}
      </View>
      <View>
        <SectionTitle>Paid by</SectionTitle>
        <ChipRow>
          <PayerChips {...props} />
        </ChipRow>
      </View>
      <TextButton label="Done" onPress={onClose} />
    </Sheet>
  );
}

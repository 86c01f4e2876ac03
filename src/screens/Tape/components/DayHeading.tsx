import { View } from 'react-native';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import type { TapeEntry } from '../../../core/tape/tape';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { entriesToggled } from '../../../store/tape/viewSlice';
import { useStyles } from '../styles/Tape.styles';
import { SelectBox } from './SelectBox';

export function DayHeading({
  title,
  entries,
}: {
  title: string;
  entries: TapeEntry[];
}) {
  const dispatch = useAppDispatch();
  const selected = useAppSelector(({ tapeView }) =>
    entries.every(({ id }) => tapeView.selected.includes(id)),
  );
  return (
    <View style={useStyles().row}>
      <SelectBox
        role="button"
        label={`Select day: ${title}`}
        selected={selected}
        onPress={() => dispatch(entriesToggled(entries))}
      />
      <SectionTitle>{title}</SectionTitle>
    </View>
  );
}

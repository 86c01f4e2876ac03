import { View } from 'react-native';
import { Overline } from '../../../components/Panel';
import type { TapeEntry } from '../../../core/tape/tape';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { entriesToggled } from '../../../store/tapeViewSlice';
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
      <Overline>{title}</Overline>
    </View>
  );
}

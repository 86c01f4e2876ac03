import { TextButton } from '../../../components/buttons/TextButton';
import { FieldRow } from '../../../components/fields/FieldRow';
import { SearchField } from '../../../components/fields/SearchField';
import { ThemedText } from '../../../components/text/ThemedText';
import type { ReplayFilter } from '../../../core/replay/search';
import { DayField } from './DayField';

export function ReplaySearch({
  filter,
  onChange,
}: {
  filter: ReplayFilter;
  onChange(filter: ReplayFilter): void;
}) {
  const { name, from, to } = filter;
  const change = (patch: Partial<ReplayFilter>) =>
    onChange({ ...filter, ...patch });
  return (
    <>
      <SearchField
        label="Search by name"
        value={name}
        onChange={text => change({ name: text })}
      />
      <FieldRow>
        <DayField
          label="From date"
          day={from}
          onChange={day => change({ from: day })}
        />
        <DayField
          label="To date"
          day={to}
          onChange={day => change({ to: day })}
        />
      </FieldRow>
      {!!to && from > to && (
        <ThemedText role="alert" variant="caption" tone="error">
          The first date is after the second.
        </ThemedText>
      )}
      {!!(from || to) && (
        <TextButton
          look="bare"
          label="Any date"
          onPress={() => change({ from: '', to: '' })}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { searchChoices, type Choice } from '../../core/choices';
import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';
import { ListRow } from '../layout/ListRow';
import { SectionTitle } from '../layout/SectionTitle';
import { EmptyMessage } from '../messages/EmptyMessage';
import { SearchField } from './SearchField';
import { useStyles } from './styles/Field.styles';

export interface ChoiceListProps<Id extends string> {
  value: Pick<Choice, 'id'>;
  choices: readonly Choice<Id>[];
  recent?: string[];
  recentTitle?: string;
  onChoose(id: Id): void;
}

/** Units or currencies, with a search above them. */
export function ChoiceList<Id extends string>({
  value,
  choices,
  recent = [],
  recentTitle = 'Recent',
  onChoose,
}: ChoiceListProps<Id>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const found = searchChoices(choices, query);
  const chips = query.trim()
    ? []
    : recent.flatMap(id => choices.find(choice => choice.id === id) ?? []);
  return (
    <>
      <View style={styles.inset}>
        <SearchField
          label="Search by name or symbol"
          value={query}
          onChange={setQuery}
        />
        {chips.length > 0 && <SectionTitle>{recentTitle}</SectionTitle>}
        <ChipRow>
          {chips.map(({ id, symbol }) => (
            <Chip key={id} label={symbol} onPress={() => onChoose(id)} />
          ))}
        </ChipRow>
      </View>
      {found.map(({ id, symbol, name, category }, index) => (
        <View key={id}>
          {found === choices &&
            category &&
            category !== found[index - 1]?.category && (
              <View style={styles.inset}>
                <SectionTitle>{category}</SectionTitle>
              </View>
            )}
          <ListRow
            title={symbol}
            detail={name}
            selected={id === value.id}
            onPress={() => onChoose(id)}
          />
        </View>
      ))}
      {found.length === 0 && (
        <EmptyMessage
          icon="magnify"
          title="Nothing matches."
          advice="Try a shorter search."
        />
      )}
    </>
  );
}

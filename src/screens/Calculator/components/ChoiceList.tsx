import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from 'react-native-paper';
import { SearchField } from '../../../components/fields/SearchField';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { EmptyMessage } from '../../../components/messages/EmptyMessage';
import { fold } from '../../../core/text';
import { useStyles } from '../styles/ChoiceField.styles';
import type { ChoiceProps } from './ChoiceField';

export function ChoiceList<Id extends string>({
  value,
  choices,
  recent = [],
  onChoose,
}: ChoiceProps<Id>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const words = fold(query).trim();
  const found = choices.filter(({ symbol, name, category }) =>
    fold(`${symbol} ${name} ${category ?? ''}`).includes(words),
  );
  const chips = words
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
        {chips.length > 0 && <SectionTitle>Recent</SectionTitle>}
        <View style={styles.chips}>
          {chips.map(({ id, symbol }) => (
            <Chip
              key={id}
              style={styles.chip}
              textStyle={styles.chipText}
              maxFontSizeMultiplier={1}
              onPress={() => onChoose(id)}
            >
              {symbol}
            </Chip>
          ))}
        </View>
      </View>
      {found.map(({ id, symbol, name, category }, index) => (
        <View key={id}>
          {category && category !== found[index - 1]?.category && (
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

import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from 'react-native-paper';
import { Blank } from '../../../components/Blank';
import { SearchField } from '../../../components/Field';
import { Overlay } from '../../../components/Overlay';
import { Overline } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { fold } from '../../../core/words';
import { useStyles } from '../styles/ChoiceField.styles';

export interface Choice<Id extends string = string> {
  id: Id;
  symbol: string;
  name: string;
  category?: string;
}

interface Props<Id extends string> {
  label: string;
  value: Choice;
  choices: readonly Choice<Id>[];
  recent?: string[];
  /** Shows the symbol alone. */
  brief?: boolean;
  onChoose(id: Id): void;
}

function ChoiceList<Id extends string>({
  value,
  choices,
  recent = [],
  onChoose,
}: Props<Id>) {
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
        {chips.length > 0 && <Overline>Recent</Overline>}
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
              <Overline>{category}</Overline>
            </View>
          )}
          <Row
            title={symbol}
            detail={name}
            selected={id === value.id}
            onPress={() => onChoose(id)}
          />
        </View>
      ))}
      {found.length === 0 && (
        <Blank
          icon="magnify"
          title="Nothing matches."
          advice="Try a shorter search."
        />
      )}
    </>
  );
}

/** A unit or a currency, which opens a searchable list of the others. */
export function ChoiceField<Id extends string>(props: Props<Id>) {
  const { label, value, brief, onChoose } = props;
  const [open, setOpen] = useState(false);
  const choose = (id: Id) => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Tap
        aria-label={`${label}: ${value.symbol}, ${value.name}`}
        style={useStyles().field}
        onPress={() => setOpen(true)}
      >
        <Txt variant="smallStrong">{value.symbol}</Txt>
        {!brief && (
          <Txt variant="caption" tone="muted">
            {value.name}
          </Txt>
        )}
      </Tap>
      {open && (
        <Overlay
          flush
          form="tallSheet"
          title={label}
          onClose={() => setOpen(false)}
        >
          <ChoiceList {...props} onChoose={choose} />
        </Overlay>
      )}
    </>
  );
}

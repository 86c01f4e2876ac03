import { useState } from 'react';
import { Touchable } from '../../../components/buttons/Touchable';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import { useStyles } from '../styles/ChoiceField.styles';
import { ChoiceList } from './ChoiceList';

export interface Choice<Id extends string = string> {
  id: Id;
  symbol: string;
  name: string;
  category?: string;
}

export interface ChoiceProps<Id extends string> {
  label: string;
  value: Choice;
  choices: readonly Choice<Id>[];
  recent?: string[];
  /** Shows the symbol alone. */
  brief?: boolean;
  onChoose(id: Id): void;
}

/** A unit or a currency, which opens a searchable list of the others. */
export function ChoiceField<Id extends string>(props: ChoiceProps<Id>) {
  const { label, value, brief, onChoose } = props;
  const [open, setOpen] = useState(false);
  const choose = (id: Id) => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value.symbol}, ${value.name}`}
        style={useStyles().field}
        onPress={() => setOpen(true)}
      >
        <ThemedText variant="smallStrong">{value.symbol}</ThemedText>
        {!brief && (
          <ThemedText variant="caption" tone="muted">
            {value.name}
          </ThemedText>
        )}
      </Touchable>
      {open && (
        <Sheet flush tall title={label} onClose={() => setOpen(false)}>
          <ChoiceList {...props} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

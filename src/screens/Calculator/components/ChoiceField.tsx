import { useState } from 'react';
import { Touchable } from '../../../components/buttons/Touchable';
import {
  ChoiceList,
  type Choice,
  type ChoiceListProps,
} from '../../../components/fields/ChoiceList';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import { useStyles } from '../styles/ChoiceField.styles';

interface Props<Id extends string> extends ChoiceListProps<Id> {
  label: string;
  value: Choice;
  /** Shows the symbol alone. */
  brief?: boolean;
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

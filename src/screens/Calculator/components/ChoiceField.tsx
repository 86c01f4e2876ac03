import { useState } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import {
  ChoiceList,
  type ChoiceListProps,
} from '../../../components/fields/ChoiceList';
import { Sheet } from '../../../components/overlays/Sheet';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Choice } from '../../../core/choices';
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
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const choose = (id: Id) => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Touchable
        aria-label={`${label}: ${value.symbol}, ${value.name}`}
        style={styles.field}
        onPress={() => setOpen(true)}
      >
        <View style={styles.words}>
          <ThemedText variant="smallStrong">{value.symbol}</ThemedText>
          {!brief && (
            <ThemedText variant="caption" tone="muted">
              {value.name}
            </ThemedText>
          )}
        </View>
        <Icon name="chevron-down" tone="muted" size="sm" />
      </Touchable>
      {open && (
        <Sheet flush tall title={label} onClose={() => setOpen(false)}>
          <ChoiceList {...props} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

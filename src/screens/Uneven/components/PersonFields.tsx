import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Field } from '../../../components/fields/Field';
import { FieldRow } from '../../../components/fields/FieldRow';
import type { UnevenForm } from '../../../core/replay/uneven';
import { styles } from '../styles/Uneven.styles';
import { AmountField } from './AmountField';

type Person = UnevenForm['people'][number];

interface PersonProps {
  person: Person;
  number: number;
  onChange(person: Person): void;
  onRemove?(): void;
}

export function PersonFields({
  person,
  number,
  onChange,
  onRemove,
}: PersonProps) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <FieldRow>
          <Field
            label="Name"
            aria-label={`Name of person ${number}`}
            placeholder={`Person ${number}`}
            value={person.name}
            onChangeText={name => onChange({ ...person, name })}
          />
          <AmountField
            label="Ordered"
            aria-label={`Ordered by person ${number}`}
            value={person.order}
            onChangeText={order => onChange({ ...person, order })}
          />
        </FieldRow>
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          tone="muted"
          label={`Remove person ${number}`}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

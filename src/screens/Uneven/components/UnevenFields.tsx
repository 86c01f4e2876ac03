import { useState, type ComponentProps } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '../../../components/Buttons';
import { Field, FieldRow } from '../../../components/Field';
import { Segments } from '../../../components/Segments';
import { Txt } from '../../../components/Txt';
import {
  fieldProblem,
  type Extra,
  type UnevenForm,
} from '../../../core/replay/uneven';
import { numberStyle } from '../../../services/region';
import { styles } from '../styles/Uneven.styles';

type Person = UnevenForm['people'][number];

/** Digits first, with + among them, so that an order can be a sum. */
const SUM_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
} as const);

const MEASURES = [
  { value: false, label: 'Amount' },
  { value: true, label: '%', name: 'Percent' },
];

/** Its error waits until the field is left: "12+" is on its way to a sum. */
function AmountField({
  value,
  ...rest
}: ComponentProps<typeof Field> & { value: string }) {
  const [focused, setFocused] = useState(false);
  return (
    <Field
      keyboardType={SUM_KEYBOARD}
      autoCorrect={false}
      placeholder="0"
      value={value}
      error={focused ? null : fieldProblem(value, numberStyle)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      {...rest}
    />
  );
}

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

export function ExtraFields({
  label,
  extra,
  onChange,
}: {
  label: string;
  extra: Extra;
  onChange(extra: Extra): void;
}) {
  return (
    <FieldRow>
      <AmountField
        label={label}
        value={extra.text}
        onChangeText={text => onChange({ ...extra, text })}
      />
      <View style={styles.stack}>
        <Txt variant="overline" tone="muted">
          Given as
        </Txt>
        <Segments
          name={`${label} as`}
          segments={MEASURES}
          value={extra.isPercent}
          onChange={isPercent => onChange({ ...extra, isPercent })}
        />
      </View>
    </FieldRow>
  );
}

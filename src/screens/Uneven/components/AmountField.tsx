import { useState, type ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Field } from '../../../components/fields/Field';
import { fieldProblem } from '../../../core/replay/uneven';
import { numberStyle } from '../../../services/device/region';

/** Digits first, with + among them, so that an order can be a sum. */
const SUM_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
} as const);

/** Its error waits until the field is left: "12+" is on its way to a sum. */
export function AmountField({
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

import { View, type ViewProps } from 'react-native';

/** On a phone, Paper's modal holds the screen reader and takes Back. */
export function FocusScope(
  props: ViewProps & { open: boolean; onEscape(): void },
) {
  return <View {...props} />;
}

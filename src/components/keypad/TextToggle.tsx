import { IconButton } from '../buttons/IconButton';

/** Changes between the keypad and a text field. */
export function TextToggle({
  asText,
  onPress,
}: {
  asText: boolean;
  onPress(): void;
}) {
  return (
    <IconButton
      icon={asText ? 'dialpad' : 'keyboard-outline'}
      tone="accent"
      label={asText ? 'Use the keypad' : 'Type as text'}
      onPress={onPress}
    />
  );
}

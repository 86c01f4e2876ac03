import { View, type TextInputProps } from 'react-native';
import { ThemedText } from '../text/ThemedText';
import { PlainInput } from './PlainInput';
import { useStyles } from './styles/Field.styles';

interface Props extends TextInputProps {
  label: string;
  hint?: string | null;
  error?: string | null;
}

export function Field({ label, hint, error, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <ThemedText variant="overline" tone="muted">
        {label}
      </ThemedText>
      <PlainInput
        aria-label={label}
        style={[styles.framed, !!error && styles.wrong]}
        {...rest}
      />
      {!!(error ?? hint) && (
        <ThemedText
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'error' : 'muted'}
        >
          {error ?? hint}
        </ThemedText>
      )}
    </View>
  );
}

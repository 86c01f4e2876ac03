import { Children, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useTheme } from '../theme/theme';
import { IconButton } from './Buttons';
import { Icon } from './Icon';
import { useStyles } from './styles/Field.styles';
import { Txt } from './Txt';

/** A text input in the theme's type, with no frame of its own. */
export function BareInput({ style, ...rest }: TextInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.muted}
      keyboardAppearance={colors.dark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

interface Props extends TextInputProps {
  label: string;
  hint?: string | null;
  error?: string | null;
}

export function Field({ label, hint, error, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Txt variant="overline" tone="muted">
        {label}
      </Txt>
      <BareInput
        aria-label={label}
        style={[styles.framed, !!error && styles.wrong]}
        {...rest}
      />
      {!!(error ?? hint) && (
        <Txt
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'error' : 'muted'}
        >
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

/** Fields side by side, which wrap when the text is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const magnifier = () => <Icon name="magnify" tone="muted" />;

interface SearchProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchProps) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const clear = () =>
    value ? (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChange('')}
      />
    ) : null;
  return (
    <Searchbar
      role="searchbox"
      icon={magnifier}
      aria-label={label}
      placeholder={textScale > 1 ? 'Search' : label}
      placeholderTextColor={colors.muted}
      allowFontScaling={false}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      right={clear}
      style={styles.search}
      inputStyle={styles.searchInput}
    />
  );
}

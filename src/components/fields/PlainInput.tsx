import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useStyles } from './styles/Field.styles';

/** A text input in the theme's type, with no frame of its own. */
export function PlainInput({ style, ...rest }: TextInputProps) {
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

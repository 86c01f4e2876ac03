import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useStyles, useTones } from './styles/ThemedText.styles';

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof ReturnType<typeof useStyles>;
  tone?: Tone;
  /** Text whose numbers must not break across lines. A figure's own by default. */
  fits?: string;
}

export const ThemedText = memo(
  ({ variant = 'body', tone = 'text', fits, style, ...rest }: Props) => {
    const styles = useStyles();
    const tones = useTones();
    const { fitNumbers } = useTheme();
    const isFigure = ['amount', 'figure', 'bigFigure'].includes(variant);
    const numbers =
      fits ??
      (isFigure && typeof rest.children === 'string' ? rest.children : '');
    return (
      <Text
        allowFontScaling={false}
        style={[
          styles[variant],
          tones[tone],
          numbers ? fitNumbers(numbers, styles[variant]) : undefined,
          style,
        ]}
        {...rest}
      />
    );
  },
);

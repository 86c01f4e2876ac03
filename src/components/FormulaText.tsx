import { memo } from 'react';
import { Text, type TextStyle } from 'react-native';
import { formulaSpans, type Marks } from '../core/keypad/spans';
import { numberStyle } from '../services/region';
import { useTheme } from '../theme/theme';
import { useStyles } from './styles/FormulaText.styles';

/** Word joiners keep a line from breaking at the caret, inside a number. */
const CARET = '\u2060|\u2060';

interface Props extends Marks {
  style?: TextStyle;
  testID?: string;
  formula: string;
}

/** A formula in local numbers, wrapping between tokens only. */
export const FormulaText = memo(
  ({ formula, caret, errorAt, style, testID }: Props) => {
    const styles = useStyles();
    const spans = formulaSpans(formula, numberStyle, { caret, errorAt });
    const fit = useTheme().fitNumbers(
      spans.map(span => span.text).join(''),
      style ?? styles.formula,
    );
    return (
      <Text
        allowFontScaling={false}
        style={[styles.formula, style, fit]}
        testID={testID}
      >
        {spans.map(({ kind, text }, index) =>
          kind === 'plain' ? (
            text
          ) : (
            <Text key={index} testID={kind} style={styles[kind]}>
              {kind === 'caret' ? CARET : text}
            </Text>
          ),
        )}
      </Text>
    );
  },
);

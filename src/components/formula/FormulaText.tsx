import { memo } from 'react';
import { Text } from 'react-native';
import { formulaSpans } from '../../core/display/spans';
import { numberStyle } from '../../services/device/region';
import { useTheme } from '../../theme/theme';
import { useStyles } from './styles/FormulaText.styles';

/** A formula in local numbers, wrapping between tokens only. */
export const FormulaText = memo(
  ({ formula, testID }: { formula: string; testID?: string }) => {
    const styles = useStyles();
    const spans = formulaSpans(formula, numberStyle);
    const fit = useTheme().fitNumbers(
      spans.map(span => span.text).join(''),
      styles.formula,
    );
    return (
      <Text
        allowFontScaling={false}
        style={[styles.formula, fit]}
        testID={testID}
      >
        {spans.map(({ kind, text }, index) =>
          kind === 'reference' ? (
            <Text key={index} testID={kind} style={styles.reference}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    );
  },
);

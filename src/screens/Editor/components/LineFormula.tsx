import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { FormulaText } from '../../../components/formula/FormulaText';
import { ThemedText } from '../../../components/text/ThemedText';
import { speak } from '../../../core/display/speech';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { pressFormulaKey, startEditing } from '../../../store/editor/actions';
import { useStyles } from '../styles/Line.styles';
import type { LineProps } from './LineLabel';

interface FormulaProps extends LineProps {
  index: number;
  edited: boolean;
  /** Another formula is waiting for an operand, so a tap here supplies this line. */
  inserts: boolean;
  onMenu(index: number): void;
}

export const LineFormula = memo(
  ({ replayId, line, index, edited, inserts, onMenu }: FormulaProps) => {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const name = `L${index + 1}`;
    return (
      <View style={styles.formulaRow}>
        <Touchable
          aria-label={
            inserts
              ? `Insert ${name}`
              : `Formula of ${name}: ${
                  speak(line.formula, numberStyle) || 'empty'
                }`
          }
          style={[styles.formula, edited && styles.editedFormula]}
          onPress={() =>
            dispatch(
              inserts
                ? pressFormulaKey({ line: index + 1 })
                : startEditing(replayId, line),
            )
          }
        >
          {line.formula.trim() ? (
            <FormulaText testID="line-formula" formula={line.formula} />
          ) : (
            <ThemedText tone="muted">Formula</ThemedText>
          )}
        </Touchable>
        <IconButton
          icon="dots-vertical"
          tone="muted"
          label={`More for ${name}`}
          onPress={() => onMenu(index)}
        />
      </View>
    );
  },
);

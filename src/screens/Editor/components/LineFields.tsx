import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Buttons';
import { BareInput } from '../../../components/Field';
import { FormulaText } from '../../../components/FormulaText';
import { Tag } from '../../../components/Notice';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { speak } from '../../../core/keypad/speech';
import { MAX_LABEL } from '../../../core/link/payload';
import { clip } from '../../../core/link/text';
import { changeLine } from '../../../core/replay/lines';
import type { Line } from '../../../core/replay/model';
import { oneLine } from '../../../core/words';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import {
  editLines,
  pressFormulaKey,
  putLineDown,
  takeLine,
} from '../../../store/editorActions';
import { toasted } from '../../../store/uiSlice';
import { useStyles } from '../styles/Line.styles';

interface LineProps {
  replayId: string;
  line: Line;
}

export const LineLabel = memo(
  ({
    replayId,
    line,
    number,
    editable,
  }: LineProps & { number: number; editable: boolean }) => {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const relabel = (text: string) => {
      const label = clip(oneLine(text), MAX_LABEL);
      dispatch(
        editLines(
          replayId,
          lines => changeLine(lines, line.id, { label }),
          `label ${line.id}`,
        ),
      );
      if (label !== oneLine(text)) {
        dispatch(toasted(`A label holds ${MAX_LABEL} characters`));
      }
    };
    return (
      <View style={styles.naming}>
        <Tag>{`L${number}`}</Tag>
        <View style={styles.labelBox}>
          {/* The text wraps and sets the height; the input lies over it. */}
          <Txt
            aria-hidden={editable}
            style={[styles.label, editable && styles.unseen]}
          >
            {line.label || ' '}
          </Txt>
          {editable && (
            <BareInput
              multiline
              blurOnSubmit
              scrollEnabled={false}
              returnKeyType="done"
              aria-label={`Label of L${number}`}
              placeholder="Label"
              value={line.label}
              onFocus={() => dispatch(putLineDown())}
              onChangeText={relabel}
              style={[styles.label, styles.labelInput]}
            />
          )}
        </View>
      </View>
    );
  },
);

interface FormulaProps extends LineProps {
  index: number;
  inHand: boolean;
  /** Another formula is waiting for an operand, so a tap here supplies this line. */
  inserts: boolean;
  onMenu(index: number): void;
}

export const LineFormula = memo(
  ({ replayId, line, index, inHand, inserts, onMenu }: FormulaProps) => {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const name = `L${index + 1}`;
    return (
      <View style={styles.formulaRow}>
        <Tap
          aria-label={
            inserts
              ? `Insert ${name}`
              : `Formula of ${name}: ${
                  speak(line.formula, numberStyle) || 'empty'
                }`
          }
          style={[styles.formula, inHand && styles.formulaInHand]}
          onPress={() =>
            dispatch(
              inserts
                ? pressFormulaKey({ line: index + 1 })
                : takeLine(replayId, line),
            )
          }
        >
          {line.formula.trim() ? (
            <FormulaText testID="line-formula" formula={line.formula} />
          ) : (
            <Txt tone="muted">Formula</Txt>
          )}
        </Tap>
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

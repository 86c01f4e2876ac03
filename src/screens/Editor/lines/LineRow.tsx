import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { Touchable } from '../../../components/buttons/Touchable';
import { ThemedText } from '../../../components/text/ThemedText';
import { speak } from '../../../core/display/speech';
import { isEqual } from '../../../core/equal';
import { nameOf } from '../../../core/merge/changes';
import type { Content } from '../../../core/replay/model';
import { MARKS } from '../../../core/results/marks';
import { presentLine, type ShownLine } from '../../../core/results/present';
import { numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Line.styles';
import { LineWords, type LineWordsProps } from './LineWords';

const LIFT_MS = 300;

/** What a line is to the one in the dock. A tap on a `usable` line inserts its reference. */
export type LineRole = 'idle' | 'edited' | 'used' | 'usable';

interface Props extends LineWordsProps {
  index: number;
  role: LineRole;
  /** How far a drag has moved it, and whether it is the line being dragged. */
  shift: number;
  lifted: boolean;
  onView(id: string, view: View | null): void;
  onPress(index: number): void;
  onLift(index: number): void;
  onLetGo(): void;
}

function Row({
  index,
  role,
  shift,
  lifted,
  onView,
  onPress,
  onLift,
  onLetGo,
  ...words
}: Props) {
  const styles = useStyles();
  const { line, shown, change } = words;
  const name = `L${index + 1}`;
  const summary = `${line.label}, ${shown.result}`;
  const ref = useCallback(
    (view: View | null) => onView(line.id, view),
    [onView, line.id],
  );
  const numberStyles = useMemo(
    () => [
      styles.number,
      (role === 'usable' || role === 'used') && styles[role],
    ],
    [styles, role],
  );
  return (
    <View
      ref={ref}
      testID={`line-${index + 1}`}
      style={[
        styles.line,
        index > 0 && styles.divided,
        shown.isSum && styles.sum,
        !!change?.tags.length && styles.changed,
        role === 'edited' && styles.edited,
        lifted && styles.lifted,
        shift !== 0 && { transform: [{ translateY: shift }] },
      ]}
    >
      <Touchable
        aria-label={
          role === 'usable'
            ? `Use ${name} ${summary}`
            : `Formula of ${name}: ${
                speak(line.formula, numberStyle) || 'empty'
              }`
        }
        aria-describedby={`row-${line.id}`}
        accessibilityHint={[
          summary,
          shown.audience,
          shown.mark && MARKS[shown.mark],
          shown.cause,
        ]
          .filter(Boolean)
          .join('. ')}
        style={styles.row}
        delayLongPress={LIFT_MS}
        onPress={() => onPress(index)}
        onLongPress={() => onLift(index)}
        onPressOut={onLetGo}
      >
        <ThemedText
          tone={role === 'usable' ? 'onAccent' : 'accent'}
          style={numberStyles}
        >
          {name}
        </ThemedText>
        <View id={`row-${line.id}`} style={styles.body}>
          <LineWords {...words} />
          <Amount
            testID="line-result"
            was={change?.oldResult}
            variant={resultVariant(shown)}
            tone={shown.failed ? 'error' : 'text'}
          >
            {shown.result}
          </Amount>
        </View>
      </Touchable>
    </View>
  );
}

function resultVariant({ failed, isSum }: ShownLine) {
  if (failed) {
    return 'smallStrong';
  }
  return isSum ? 'figure' : 'amount';
}

/** Results are new objects after every edit, so they are compared by content. */
const MemoizedRow = memo(Row, isEqual);

interface LineRowProps
  extends Omit<Props, 'line' | 'shown' | 'payer' | 'isAnswer'> {
  content: Content;
  /** It is out of sight, and need not follow this change yet. */
  canWait: boolean;
}

export const LineRow = memo(
  ({ content, canWait: _, ...rest }: LineRowProps) => {
    const { lines, answer } = content;
    const line = lines[rest.index]!;
    return (
      <MemoizedRow
        line={line}
        shown={presentLine(content, rest.index, numberStyle)}
        payer={nameOf(content, line.paidBy)}
        isAnswer={line.id === answer && rest.index < lines.length - 1}
        {...rest}
      />
    );
  },
  (old, next) =>
    next.canWait && old.index === next.index && old.role === next.role,
);

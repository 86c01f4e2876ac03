import { memo, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Touchable } from '../../../components/buttons/Touchable';
import { useEmptyHeight } from '../../../components/layout/useVirtualRows';
import { ThemedText } from '../../../components/text/ThemedText';
import { speak } from '../../../core/display/speech';
import { MARKS } from '../../../core/results/marks';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { chooseLine } from '../../../store/editor/actions';
import {
  selectRole,
  selectRow,
  type RowId,
} from '../../../store/editor/rowSelectors';
import { selectShownReplay } from '../../../store/editor/selectors';
import type { State } from '../../../store/state';
import { useStyles } from '../styles/Line.styles';
import { LineResult } from './LineResult';
import { LineWords } from './LineWords';

const LIFT_MS = 300;

interface Props extends RowId {
  index: number;
  /** How far a drag has moved it, and whether it is the line being dragged. */
  shift: number;
  lifted: boolean;
  /** Holds each row's view, by its line's id. */
  views: Map<string, View>;
  onLift(index: number): void;
  onLetGo(): void;
}

/** What a row needs around its words and its result, which follow the line by themselves. */
function selectFrame(state: State, id: RowId, index: number, isDrawn: boolean) {
  const formula = selectShownReplay(state, id.replayId)?.lines[index]?.formula;
  if (!isDrawn) {
    return { formula };
  }
  const { line, shown, change } = selectRow(state, id) ?? {};
  const role = selectRole(state, index);
  const summary = `${line?.label}, ${shown?.result}`;
  const hint = [
    summary,
    shown?.audience,
    shown?.mark && MARKS[shown.mark],
    shown?.cause,
  ];
  return {
    formula,
    role,
    isSum: shown?.isSum,
    isChanged: !!change?.tags.length,
    offer: role === 'usable' ? `Use L${index + 1} ${summary}` : undefined,
    // A browser reads the row's own text instead.
    hint: Platform.OS === 'web' ? undefined : hint.filter(Boolean).join('. '),
  };
}

/** Left empty out of sight, it is still a button, for screen readers and the keyboard to move to. */
export const LineRow = memo(
  ({ index, shift, lifted, views, onLift, onLetGo, ...id }: Props) => {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { replayId, lineId } = id;
    const view = useRef<View>(null);
    const height = useEmptyHeight(view);
    const {
      formula = '',
      role,
      isSum,
      isChanged,
      offer,
      hint,
    } = useAppSelector(
      state => selectFrame(state, id, index, !height),
      shallowEqual,
    );
    useLayoutEffect(() => {
      views.set(lineId, view.current!);
      return () => {
        views.delete(lineId);
      };
    }, [views, lineId]);
    const name = `L${index + 1}`;
    return (
      <View
        ref={view}
        testID={`line-${index + 1}`}
        style={[
          styles.line,
          index > 0 && styles.divided,
          isSum && styles.sum,
          isChanged && styles.changed,
          role === 'edited' && styles.edited,
          lifted && styles.lifted,
          shift !== 0 && { transform: [{ translateY: shift }] },
          !!height && { height },
        ]}
      >
        <Touchable
          aria-label={
            offer ??
            `Formula of ${name}: ${speak(formula, numberStyle) || 'empty'}`
          }
          aria-describedby={role && `row-${lineId}`}
          accessibilityHint={hint}
          style={styles.row}
          delayLongPress={LIFT_MS}
          onPress={() => dispatch(chooseLine(replayId, index))}
          onLongPress={() => onLift(index)}
          onPressOut={onLetGo}
        >
          {role && (
            <>
              <ThemedText
                tone={role === 'usable' ? 'onAccent' : 'accent'}
                style={[
                  styles.number,
                  (role === 'usable' || role === 'used') && styles[role],
                ]}
              >
                {name}
              </ThemedText>
              <View id={`row-${lineId}`} style={styles.body}>
                <View style={styles.words}>
                  <LineWords {...id} />
                </View>
                <LineResult {...id} />
              </View>
            </>
          )}
        </Touchable>
      </View>
    );
  },
);

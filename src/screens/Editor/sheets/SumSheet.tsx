import { useState } from 'react';
import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { TextButton } from '../../../components/buttons/TextButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Sheet } from '../../../components/overlays/Sheet';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { addSum } from '../../../core/replay/lines';
import { nameLine } from '../../../core/replay/model';
import { proposeSum } from '../../../core/replay/sums';
import { presentLines } from '../../../core/results/present';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { editContent } from '../../../store/editor/actions';
import { AnswerBar } from '../components/AnswerBar';
import type { ReplaySheetProps } from '../props';
import { useStyles } from '../styles/Sheet.styles';

/** Proposes the terms of a new sum. A tap changes them. */
export function SumSheet({ replay, onClose }: ReplaySheetProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [ids, setIds] = useState(() => proposeSum(replay));
  const shown = presentLines(replay, numberStyle);
  const summed = { ...addSum(replay, ids), answer: null };
  return (
    <Sheet title="Sum lines above" onClose={onClose}>
      {ids.length > 0 ? (
        <AnswerBar content={summed} />
      ) : (
        <ThemedText tone="muted">Tick the lines to add up.</ThemedText>
      )}
      <TextButton
        label="Add sum"
        disabled={ids.length === 0}
        onPress={() => {
          onClose();
          dispatch(editContent(replay.id, all => addSum(all, ids)));
        }}
      />
      <View>
        {replay.lines.map((line, index) => {
          const checked = ids.includes(line.id);
          return (
            !!line.formula.trim() && (
              <Touchable
                key={line.id}
                role="checkbox"
                aria-checked={checked}
                style={[styles.row, styles.divided]}
                onPress={() =>
                  setIds(old =>
                    old.includes(line.id)
                      ? old.filter(id => id !== line.id)
                      : [...old, line.id],
                  )
                }
              >
                <Icon
                  name={checked ? 'check-circle' : 'circle-outline'}
                  tone={checked ? 'accent' : 'muted'}
                />
                <SpaceBetween>
                  <ThemedText style={styles.words}>
                    {nameLine(line, index)}
                  </ThemedText>
                  <Amount variant="amount">{shown[index]!.result}</Amount>
                </SpaceBetween>
              </Touchable>
            )
          );
        })}
      </View>
    </Sheet>
  );
}

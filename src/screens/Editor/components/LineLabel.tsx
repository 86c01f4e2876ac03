import { memo } from 'react';
import { View } from 'react-native';
import { PlainInput } from '../../../components/fields/PlainInput';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { changeLine } from '../../../core/replay/lines';
import { MAX_LABEL, type Line } from '../../../core/replay/model';
import { clip, oneLine } from '../../../core/text';
import { useAppDispatch } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import { editingEnded } from '../../../store/editor/slice';
import { toastShown } from '../../../store/ui/slice';
import { useStyles } from '../styles/Line.styles';

export interface LineProps {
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
        editContent(
          replayId,
          content => changeLine(content, line.id, { label }),
          `label ${line.id}`,
        ),
      );
      if (label !== oneLine(text)) {
        dispatch(toastShown(`A label holds ${MAX_LABEL} characters`));
      }
    };
    return (
      <View style={styles.naming}>
        <Tag>{`L${number}`}</Tag>
        <View style={styles.labelBox}>
          {/* The text wraps and sets the height; the input lies over it. */}
          <ThemedText
            aria-hidden={editable}
            style={[styles.label, editable && styles.unseen]}
          >
            {line.label || ' '}
          </ThemedText>
          {editable && (
            <PlainInput
              multiline
              blurOnSubmit
              scrollEnabled={false}
              returnKeyType="done"
              aria-label={`Label of L${number}`}
              placeholder="Label"
              value={line.label}
              onFocus={() => dispatch(editingEnded())}
              onChangeText={relabel}
              style={[styles.label, styles.labelInput]}
            />
          )}
        </View>
      </View>
    );
  },
);

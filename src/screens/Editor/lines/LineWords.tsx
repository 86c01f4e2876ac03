import { memo } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { isBlank } from '../../../core/editing/newLines';
import { isEqual } from '../../../core/equal';
import { MARKS } from '../../../core/results/marks';
import { plainText } from '../../../core/text';
import { useAppSelector } from '../../../hooks/useStore';
import { selectRow, type RowId } from '../../../store/editor/rowSelectors';
import { useStyles } from '../styles/Line.styles';

/** A line's label, and beneath it whatever says more than its result. */
export const LineWords = memo((id: RowId) => {
  const styles = useStyles();
  const row = useAppSelector(state => selectRow(state, id), isEqual);
  if (!row) {
    return null;
  }
  const { line, shown, change, payer, isAnswer } = row;
  const { formula, working, audience, note, cause, mark, isSum, uses } = shown;
  const details = [
    // Without references the working spells the formula out, and a lone one has nothing to work out.
    working && uses.length === 0 ? null : formula,
    isSum && uses.length === 1 ? null : working,
    audience,
    payer && `paid by ${payer}`,
    change?.remark,
    change?.oldAudience && `was for ${change.oldAudience}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const tags = [...(mark ? [MARKS[mark]] : []), ...(change?.tags ?? [])];
  return (
    <>
      {!!line.label && (
        <ThemedText testID="line-label" variant={isSum ? 'strong' : 'body'}>
          {line.label}
        </ThemedText>
      )}
      {isBlank(line) && <ThemedText tone="muted">Label and amount</ThemedText>}
      {!!details && (
        <ThemedText variant="caption" tone="muted" fits={details}>
          {plainText(details)}
        </ThemedText>
      )}
      {!!note && <ThemedText variant="captionStrong">{note}</ThemedText>}
      {!!cause && (
        <ThemedText variant="caption" tone={shown.waiting ? 'muted' : 'error'}>
          {cause}
        </ThemedText>
      )}
      {(tags.length > 0 || isAnswer) && (
        <View style={styles.tags}>
          {isAnswer && <Tag>Answer</Tag>}
          {tags.map(tag => (
            <Tag key={tag} tone="changed">
              {tag}
            </Tag>
          ))}
        </View>
      )}
    </>
  );
});
LineWords.displayName = 'LineWords';

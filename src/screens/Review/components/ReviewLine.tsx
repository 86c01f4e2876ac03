import { memo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { isEqual } from '../../../core/equal';
import type { LineChange } from '../../../core/merge/changes';
import type { Line } from '../../../core/replay/model';
import { MARKS } from '../../../core/results/marks';
import type { ShownLine } from '../../../core/results/present';
import { useStyles } from '../styles/Review.styles';

interface Props {
  line: Line;
  index: number;
  shown: ShownLine;
  change: LineChange;
}

/** A line as APPLY will save it, with what it was. */
export const ReviewLine = memo(({ line, index, shown, change }: Props) => {
  const styles = useStyles();
  const tags = [...change.tags, ...(shown.mark ? [MARKS[shown.mark]] : [])];
  const audience = change.oldAudience
    ? `${change.oldAudience} → ${shown.audience ?? 'nobody'}`
    : shown.audience;
  const details = [
    shown.formula,
    shown.working,
    audience,
    change.remark,
    shown.note,
    shown.cause,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View
      accessible
      testID={`line-${index + 1}`}
      style={[
        styles.line,
        index > 0 && styles.divided,
        tags.length > 0 && styles.changed,
      ]}
    >
      <SpaceBetween>
        <ThemedText
          variant={shown.isSum ? 'strong' : 'body'}
          style={styles.label}
        >
          <ThemedText variant="captionStrong" tone="accent">{`L${
            index + 1
          }  `}</ThemedText>
          {line.label}
        </ThemedText>
        <Amount
          testID="line-result"
          was={change.oldResult}
          variant={shown.failed ? 'smallStrong' : 'figure'}
          tone={shown.failed ? 'error' : 'text'}
        >
          {shown.result}
        </Amount>
      </SpaceBetween>
      {!!details && (
        <ThemedText variant="caption" tone="muted" fits={details}>
          {details}
        </ThemedText>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag} tone="changed">
              {tag}
            </Tag>
          ))}
        </View>
      )}
    </View>
  );
}, isEqual);

import { memo, type Ref } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import type { LineChange } from '../../../core/merge/changes';
import type { Line } from '../../../core/replay/model';
import type { ShownLine } from '../../../core/replay/present';
import { plainText } from '../../../core/text';
import { useAppDispatch } from '../../../hooks/useStore';
import { pressFormulaKey } from '../../../store/editor/actions';
import { useStyles } from '../styles/Line.styles';
import { LineFormula } from './LineFormula';
import { LineLabel } from './LineLabel';

/** What a line is to the formula being written, if one is. */
export type LineRole = 'idle' | 'edited' | 'used' | 'usable';

interface Props {
  replayId: string;
  line: Line;
  index: number;
  shown: ShownLine | undefined;
  change: LineChange | undefined;
  role: LineRole;
  wantsOperand: boolean;
  rowRef: Ref<View> | undefined;
  onMenu(index: number): void;
}

function Row({
  replayId,
  line,
  index,
  shown,
  change,
  role,
  wantsOperand,
  rowRef,
  onMenu,
}: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const number = index + 1;
  const usable = role === 'used' || role === 'usable';
  const tags = change?.tags ?? [];
  const remarks = [change?.remark, shown?.working]
    .flatMap(text => (text ? plainText(text) : []))
    .join('\n');
  const head = (
    <>
      <LineLabel
        replayId={replayId}
        line={line}
        number={number}
        editable={!usable}
      />
      <View style={styles.results}>
        {!!change?.oldResult && (
          <ThemedText
            variant="caption"
            tone="muted"
            aria-label={`was ${change.oldResult}`}
            role="img"
            style={styles.struck}
          >
            {change.oldResult}
          </ThemedText>
        )}
        <ThemedText
          testID="line-result"
          variant={shown?.failed ? 'smallStrong' : 'figure'}
          tone={shown?.failed ? 'error' : 'text'}
        >
          {shown?.result}
        </ThemedText>
      </View>
    </>
  );
  return (
    <View
      ref={rowRef}
      testID={`line-${number}`}
      style={[
        styles.line,
        index > 0 && styles.divided,
        tags.length > 0 && styles.changed,
        styles[role],
      ]}
    >
      {usable ? (
        <Touchable
          aria-label={`Use L${number} ${line.label}, ${shown?.result}`}
          style={styles.head}
          onPress={() => dispatch(pressFormulaKey({ line: number }))}
        >
          {head}
        </Touchable>
      ) : (
        <View style={styles.head}>{head}</View>
      )}
      <LineFormula
        replayId={replayId}
        line={line}
        index={index}
        edited={role === 'edited'}
        inserts={usable && wantsOperand}
        onMenu={onMenu}
      />
      {(tags.length > 0 || !!remarks || !!shown?.note || !!shown?.cause) && (
        <View style={styles.foot}>
          {tags.map(tag => (
            <Tag key={tag} tone="changed">
              {tag}
            </Tag>
          ))}
          {!!remarks && (
            <ThemedText variant="caption" tone="muted" style={styles.remarks}>
              {remarks}
            </ThemedText>
          )}
          {shown?.note && (
            <ThemedText variant="captionStrong">{shown.note}</ThemedText>
          )}
          {!!shown?.cause && (
            <ThemedText variant="caption" tone="error" style={styles.remarks}>
              {plainText(shown.cause)}
            </ThemedText>
          )}
        </View>
      )}
    </View>
  );
}

/** Results are new objects after every edit, so they are compared by content. */
const sameProps = (a: Props, b: Props) =>
  a.line === b.line &&
  a.index === b.index &&
  a.role === b.role &&
  a.wantsOperand === b.wantsOperand &&
  ((a.shown === b.shown && a.change === b.change) ||
    JSON.stringify([a.shown, a.change]) ===
      JSON.stringify([b.shown, b.change]));

export const LineRow = memo(Row, sameProps);

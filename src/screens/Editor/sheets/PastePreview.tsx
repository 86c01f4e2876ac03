import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Notice } from '../../../components/messages/Notice';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { pastedContent } from '../../../core/editing/pastedLines';
import type { readLines } from '../../../core/paste/readLines';
import { MAX_LINES, type Content } from '../../../core/replay/model';
import { presentLines } from '../../../core/replay/present';
import { numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Sheet.styles';

interface Props {
  list: ReturnType<typeof readLines>;
  replay: Content;
}

/** What was read, what was skipped, and whether the list agrees with its own total. */
export function PastePreview({
  list: { lines, skipped, total },
  replay,
}: Props) {
  const styles = useStyles();
  const read = lines.slice(0, MAX_LINES);
  const shown = presentLines(pastedContent(replay, read), numberStyle);
  const [stated, sum] = [total?.stated, total?.sum].map(amount =>
    localize(amount ?? '', numberStyle),
  );
  return (
    <>
      {total && (
        <Notice
          icon={total.matches ? 'check' : 'alert-outline'}
          tone={total.matches ? 'accent' : 'changed'}
          message={
            total.matches
              ? `The items add up to the list’s total, ${stated}.`
              : `The list’s total is ${stated}, but its items come to ${sum}.`
          }
        />
      )}
      {read.length > 0 && (
        <View testID="pasted-lines" style={styles.preview}>
          <SectionTitle>Read</SectionTitle>
          {read.map((line, index) => (
            <SpaceBetween key={index}>
              <ThemedText style={styles.words}>{line.label}</ThemedText>
              <Amount variant="amount">{shown[index]!.result}</Amount>
            </SpaceBetween>
          ))}
        </View>
      )}
      {skipped.length > 0 && (
        <View testID="skipped-lines">
          <SectionTitle>Skipped</SectionTitle>
          <ThemedText variant="small" tone="muted">
            {skipped.join('\n')}
          </ThemedText>
        </View>
      )}
    </>
  );
}

import { View } from 'react-native';
import { Amount } from '../../../components/bill/Amount';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Notice } from '../../../components/messages/Notice';
import { ThemedText } from '../../../components/text/ThemedText';
import { pastedContent } from '../../../core/editing/pastedLines';
import type { readLines } from '../../../core/paste/readLines';
import { MAX_LINES, type Content } from '../../../core/replay/model';
import { presentLines } from '../../../core/results/present';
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
  const resultsOf = (pasted: typeof lines) =>
    presentLines(pastedContent(replay, pasted), numberStyle).map(
      ({ result }) => result,
    );
  const results = resultsOf(read);
  const [stated, sum] = resultsOf(
    (total ? [total.stated, total.sum] : []).map(formula => ({
      label: '',
      formula,
    })),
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
              <Amount variant="amount">{results[index]!}</Amount>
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

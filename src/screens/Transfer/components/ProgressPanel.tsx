import { View } from 'react-native';
import { Panel } from '../../../components/layout/Panel';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Progress } from '../../../store/replays/transfer';
import { useStyles } from '../styles/Transfer.styles';

/** Paper's bar fades in, which takes frames that the work does not leave. */
export function ProgressPanel({
  label,
  done,
  total,
}: Progress & { label: string }) {
  const styles = useStyles();
  const percent = total && Math.floor((100 * done) / total);
  return (
    <Panel padded>
      <ThemedText variant="strong">{`${label}… ${percent}%`}</ThemedText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Panel>
  );
}

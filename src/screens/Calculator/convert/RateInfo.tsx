import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { crossRate } from '../../../core/convert/currency';
import { ECB_NOTICE } from '../../../core/convert/ecbNotice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { retryRates } from '../../../store/converter/actions';
import { useStyles } from '../styles/Convert.styles';

/** The rate, a retry when it is not live, and the small print that the ECB asks for. */
export function RateInfo({ from, to }: { from: string; to: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { set, status, online } = useAppSelector(state => state.rates);
  const stuck = !online || status === 'failed';
  const rate = set && crossRate(from, to, set.rates);
  const waiting = stuck
    ? 'Rates unavailable — connect once.'
    : "Getting the ECB's rates…";
  return (
    <View style={styles.info}>
      <View style={styles.rateRow}>
        <ThemedText
          variant="captionStrong"
          tone={!set && stuck ? 'changed' : 'muted'}
          style={styles.rate}
        >
          {set
            ? rate && `1 ${from} = ${localize(rate, numberStyle)} ${to}`
            : waiting}
        </ThemedText>
        {stuck && (
          <IconButton
            icon="refresh"
            tone="changed"
            label="Retry"
            onPress={() => dispatch(retryRates())}
          />
        )}
      </View>
      <ThemedText variant="caption" tone="muted" style={styles.centred}>
        {ECB_NOTICE}
      </ThemedText>
    </View>
  );
}

import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Notice } from '../../../components/messages/Notice';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { formatDay } from '../../../core/calendar';
import { crossRate } from '../../../core/convert/currency';
import { ECB_NOTICE } from '../../../core/convert/ecbNotice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { ratesRequested } from '../../../store/converter/ratesSlice';
import { useStyles } from '../styles/Convert.styles';

/** Where the rate comes from, how old it is, and a retry when it is not live. */
export function RateInfo({ from, to }: { from: string; to: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { set, status, online } = useAppSelector(state => state.rates);
  const stuck = !online || status === 'failed';
  const retry = (
    <IconButton
      icon="refresh"
      tone="changed"
      label="Retry"
      onPress={() => dispatch(ratesRequested())}
    />
  );
  if (!set) {
    return stuck ? (
      <Notice
        tone="changed"
        icon="cloud-off-outline"
        message="Rates unavailable — connect once."
        action={retry}
      />
    ) : (
      <Notice
        icon="cloud-download-outline"
        message="Getting the ECB's rates…"
      />
    );
  }
  const rate = crossRate(from, to, set.rates);
  return (
    <View>
      <View style={styles.tags}>
        <Tag>{`ECB · ${formatDay(set.referenceDate)}`}</Tag>
        {(stuck || status === 'loading') && (
          <Tag tone="changed">Saved rates</Tag>
        )}
        {online && status === 'failed' && retry}
        {rate && (
          <ThemedText variant="captionStrong" tone="muted">
            {`1 ${from} = ${localize(rate, numberStyle)} ${to}`}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="caption" tone="muted" style={styles.centred}>
        {ECB_NOTICE}
      </ThemedText>
    </View>
  );
}

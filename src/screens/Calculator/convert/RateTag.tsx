import { View } from 'react-native';
import { Tag } from '../../../components/messages/Tag';
import { formatDay } from '../../../core/calendar';
import { useAppSelector } from '../../../hooks/useStore';
import { useStyles } from '../styles/Convert.styles';

/** Where the rates come from, and whether they are live. */
export function RateTag() {
  const styles = useStyles();
  const { set, status, online } = useAppSelector(state => state.rates);
  return (
    <View style={styles.tags}>
      <Tag>{set ? `ECB · ${formatDay(set.referenceDate)}` : 'ECB'}</Tag>
      {set && (!online || status !== 'live') && (
        <Tag tone="changed">Saved rates</Tag>
      )}
    </View>
  );
}

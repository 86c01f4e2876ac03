import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectPreview } from '../../../store/calculator/selectors';
import { selectConversion } from '../../../store/converter/selectors';
import { useStyles } from '../styles/Convert.styles';

/** Says in words what the large figure is: "1,280 JPY = 7.88 USD", or why there is none. */
export function ConvertedCaption({ from, to }: { from: string; to: string }) {
  const styles = useStyles();
  const { value } = useAppSelector(selectPreview);
  const conversion = useAppSelector(selectConversion);
  const problem = conversion && !conversion.ok ? conversion.cause : null;
  return (
    <View style={styles.caption}>
      {!problem && (
        <ThemedText variant="caption" tone="lcdMuted" fits={value ?? ''}>{`${
          value === null ? '—' : localize(value, numberStyle)
        } ${from} =`}</ThemedText>
      )}
      <ThemedText
        testID="converted"
        variant="captionStrong"
        tone={problem ? 'error' : 'lcdInk'}
      >
        {problem ??
          (conversion?.ok ? localize(conversion.text, numberStyle) : '—')}
      </ThemedText>
      {!problem && (
        <ThemedText variant="captionStrong" tone="lcdInk">
          {to}
        </ThemedText>
      )}
    </View>
  );
}

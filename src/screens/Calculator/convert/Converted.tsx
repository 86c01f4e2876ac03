import { Touchable } from '../../../components/buttons/Touchable';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { copyAmount } from '../../../store/calculator/actions';
import { selectConversion } from '../../../store/converter/selectors';
import { useStyles } from '../styles/Convert.styles';

/** The converter's sub-display. A tap copies it. */
export function Converted({ symbol }: { symbol: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const conversion = useAppSelector(selectConversion);
  const amount = conversion?.ok ? conversion.text : null;
  const problem = conversion && !conversion.ok ? conversion.cause : null;
  const shown = amount === null ? '—' : localize(amount, numberStyle);
  const words = problem ?? `${shown} ${symbol}`;
  useAnnouncement(conversion && words);
  return (
    <Touchable
      aria-label={`Copy ${words}`}
      style={styles.converted}
      onPress={() => dispatch(copyAmount(amount))}
    >
      <Icon name="content-copy" tone="lcdMuted" size="sm" />
      <SpaceBetween>
        <ThemedText variant="smallStrong" tone="lcdMuted">
          {symbol}
        </ThemedText>
        <ThemedText
          testID="converted"
          variant={problem ? 'smallStrong' : 'bigFigure'}
          tone={problem ? 'error' : 'lcdInk'}
        >
          {problem ?? shown}
        </ThemedText>
      </SpaceBetween>
    </Touchable>
  );
}

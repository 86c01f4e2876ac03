import { Icon } from '../../../components/Icon';
import { Spread } from '../../../components/Row';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { copyAmount } from '../../../store/calculatorActions';
import { selectConversion } from '../../../store/converter';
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
    <Tap
      aria-label={`Copy ${words}`}
      style={styles.converted}
      onPress={() => dispatch(copyAmount(amount))}
    >
      <Icon name="content-copy" tone="lcdMuted" size="sm" />
      <Spread>
        <Txt variant="smallStrong" tone="lcdMuted">
          {symbol}
        </Txt>
        <Txt
          testID="converted"
          variant={problem ? 'smallStrong' : 'bigFigure'}
          tone={problem ? 'error' : 'lcdInk'}
        >
          {problem ?? shown}
        </Txt>
      </Spread>
    </Tap>
  );
}

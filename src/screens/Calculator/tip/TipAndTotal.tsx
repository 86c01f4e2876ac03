import { View } from 'react-native';
import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { selectHasBill, selectSplit } from '../../../store/selectors';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';

export const ENTER_BILL = 'Enter the bill amount.';

function Reading({ label, of }: { label: string; of: 'tip' | 'total' }) {
  const amount = useAppSelector(state => selectSplit(state)[of]);
  const styles = useStyles();
  const { tallKeys: roomy } = useLayout();
  return (
    <View accessible style={[styles.reading, roomy && styles.wholeRow]}>
      <Txt variant="overline" tone="lcdMuted">
        {label}
      </Txt>
      <Txt
        testID={label}
        variant={roomy ? 'bigFigure' : 'figure'}
        tone="lcdInk"
      >
        {localize(amount, numberStyle)}
      </Txt>
    </View>
  );
}

/** Tip's sub-display. */
export function TipAndTotal() {
  const { tight } = useLayout();
  const hasBill = useAppSelector(selectHasBill);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  const tip = tight ? null : 'Tap to copy, double-tap to paste.';
  const advice = guided ? 'Now press SEND to make it a Replay.' : tip;
  return (
    <>
      <Spread>
        <Reading label="Tip" of="tip" />
        <Reading label="Total" of="total" />
      </Spread>
      {(!hasBill || advice) && (
        <Txt
          variant={guided ? 'captionStrong' : 'caption'}
          tone={guided ? 'accent' : 'lcdMuted'}
        >
          {hasBill ? advice : ENTER_BILL}
        </Txt>
      )}
    </>
  );
}

import { View } from 'react-native';
import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { selectHasBill, selectSplit } from '../../../store/selectors';
import { Digits } from '../../../components/lcd/Digits';
import { Display, Readout } from '../display/Display';
import { useStyles } from '../styles/Display.styles';

export const ENTER_BILL = 'Enter the bill amount.';

function Bill() {
  const bill = useAppSelector(state =>
    localize(state.forms.tip.bill, numberStyle),
  );
  return (
    <Readout words={`Bill ${bill}`}>
      <Digits text={bill} />
    </Readout>
  );
}

function Reading({ label, of }: { label: string; of: 'tip' | 'total' }) {
  const amount = useAppSelector(state => selectSplit(state)[of]);
  return (
    <View accessible style={useStyles().reading}>
      <Txt variant="overline" tone="lcdMuted">
        {label}
      </Txt>
      <Txt testID={label} variant="figure" tone="lcdInk">
        {localize(amount, numberStyle)}
      </Txt>
    </View>
  );
}

export function TipDisplay() {
  const hasBill = useAppSelector(selectHasBill);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  const advice = guided
    ? 'Now press SEND to make it a Replay.'
    : 'Tap to copy, double-tap to paste.';
  const sub = (
    <>
      <Spread>
        <Reading label="Tip" of="tip" />
        <Reading label="Total" of="total" />
      </Spread>
      {/* The line is always there, so the keys do not move under a finger. */}
      <Txt
        variant={guided ? 'captionStrong' : 'caption'}
        tone={guided ? 'accent' : 'lcdMuted'}
      >
        {hasBill ? advice : ENTER_BILL}
      </Txt>
    </>
  );
  return (
    <Display caption="Bill" sub={sub}>
      <Bill />
    </Display>
  );
}

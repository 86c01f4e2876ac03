import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { selectHasBill, selectSplit } from '../../../store/selectors';
import { Digits } from '../../../components/lcd/Digits';
import { Display, Reading } from '../display/Display';

export const ENTER_BILL = 'Enter the bill amount.';

export function TipDisplay() {
  const bill = localize(
    useAppSelector(state => state.forms.tip.bill),
    numberStyle,
  );
  const hasBill = useAppSelector(selectHasBill);
  const { tip, total } = useAppSelector(selectSplit);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  const advice = guided
    ? 'Now press SEND to make it a Replay.'
    : 'Tap to copy, double-tap to paste.';
  return (
    <Display
      caption="Bill"
      words={`Bill ${bill}`}
      main={<Digits text={bill} />}
      sub={
        <>
          <Spread>
            <Reading label="Tip" value={localize(tip, numberStyle)} />
            <Reading label="Total" value={localize(total, numberStyle)} />
          </Spread>
          {/* The line keeps its height, so the keys do not move under a finger. */}
          <Txt
            variant={guided ? 'captionStrong' : 'caption'}
            tone={guided ? 'accent' : 'lcdMuted'}
          >
            {hasBill ? advice : ENTER_BILL}
          </Txt>
        </>
      }
    />
  );
}

import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasBill } from '../../../store/calculator/selectors';
import { useLayout } from '../layout';
import { TipAmount } from './TipAmount';

export const ENTER_BILL = 'Enter the bill amount.';

/** Tip's sub-display. */
export function TipAndTotal() {
  const { tight } = useLayout();
  const hasBill = useAppSelector(selectHasBill);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  const tip = tight ? null : 'Tap to copy, double-tap to paste.';
  const advice = guided ? 'Now press SEND to make it a Replay.' : tip;
  return (
    <>
      <SpaceBetween>
        <TipAmount label="Tip" of="tip" />
        <TipAmount label="Total" of="total" />
      </SpaceBetween>
      {(!hasBill || advice) && (
        <ThemedText
          variant={guided ? 'captionStrong' : 'caption'}
          tone={guided ? 'accent' : 'lcdMuted'}
        >
          {hasBill ? advice : ENTER_BILL}
        </ThemedText>
      )}
    </>
  );
}

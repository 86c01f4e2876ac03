import { ModeLayout } from '../components/ModeLayout';
import { MainKeys, type OuterKeys } from '../keys/MainKeys';
import { BillReadout } from './BillReadout';
import { DoubleZeroKey } from './DoubleZeroKey';
import { OtherTipKey } from './OtherTipKey';
import { People } from './People';
import { SendKey } from './SendKey';
import { SkipGuide } from './SkipGuide';
import { SplitByItem } from './SplitByItem';
import { TipAndTotal } from './TipAndTotal';
import { TIP_PRESETS, TipKey } from './TipKey';

const preset = (index: 0 | 1 | 2 | 3) => (
  <TipKey key={`tip ${index}`} percent={TIP_PRESETS[index]} />
);

/** A bill is one amount, so the percentages stand in for the operators. */
const OUTER_KEYS: OuterKeys = {
  divide: preset(0),
  times: preset(1),
  minus: preset(2),
  plus: preset(3),
  percent: <OtherTipKey key="other" />,
  sign: <DoubleZeroKey key="00" />,
  equals: <SendKey key="send" />,
};

export function TipMode() {
  return (
    <ModeLayout
      caption="Bill"
      readout={<BillReadout />}
      corner={<SkipGuide />}
      sub={<TipAndTotal />}
      controls={
        <>
          <People />
          <SplitByItem />
        </>
      }
      keys={<MainKeys outer={OUTER_KEYS} />}
    />
  );
}

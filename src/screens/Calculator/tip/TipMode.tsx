import type { KeyRows } from '../../../components/keypad/KeyGrid';
import { useTheme } from '../../../theme/theme';
import { CalculatorKeys } from '../components/CalculatorKeys';
import { ModeLayout } from '../components/ModeLayout';
import { GuideOffer } from './GuideOffer';
import { People } from './People';
import { SendButton } from './SendButton';
import { TipDisplay } from './TipDisplay';
import { TipPresets } from './TipPresets';

const KEYS: KeyRows = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
  ['.', '0', 'backspace'],
];

const COMPACT_KEYS: KeyRows = [
  ['7', '8', '9', 'backspace'],
  ['4', '5', '6', '.'],
  ['1', '2', '3', '0'],
];

export function TipMode() {
  const { compact } = useTheme();
  return (
    <>
      <ModeLayout
        display={<TipDisplay />}
        controls={
          <>
            <TipPresets />
            <People />
          </>
        }
        keys={
          <>
            <CalculatorKeys grows rows={compact ? COMPACT_KEYS : KEYS} />
            <SendButton />
          </>
        }
      />
      <GuideOffer />
    </>
  );
}

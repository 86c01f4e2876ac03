import { FormulaReadout } from '../display/FormulaReadout';
import { TermsButton } from '../display/TermsButton';
import { MainKeys } from '../keys/MainKeys';
import { ToolKeys } from '../keys/ToolKeys';
import { ModeLayout } from './ModeLayout';

/** Basic and Scientific. */
export function FormulaMode({ scientific }: { scientific: boolean }) {
  return (
    <ModeLayout
      readout={<FormulaReadout />}
      corner={<TermsButton />}
      tools={<ToolKeys scientific={scientific} />}
      keys={<MainKeys />}
    />
  );
}

import { Sheet } from '../../../components/overlays/Sheet';
import type { ReplaySheetProps } from '../props';
import { PasteForm } from './PasteForm';

export function PasteSheet(props: ReplaySheetProps) {
  return (
    <Sheet tall title="Paste a list" onClose={props.onClose}>
      <PasteForm {...props} />
    </Sheet>
  );
}

import { Sheet } from '../../../components/overlays/Sheet';
import type { Link } from '../../../core/link/link';
import { PasteLinkForm } from './PasteLinkForm';

export interface PasteLinkProps {
  onOpen(link: Link): void;
  onClose(): void;
}

export function PasteLink(props: PasteLinkProps) {
  return (
    <Sheet title="Paste a link" onClose={props.onClose}>
      <PasteLinkForm {...props} />
    </Sheet>
  );
}

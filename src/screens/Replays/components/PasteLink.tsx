import { Sheet } from '../../../components/overlays/Sheet';
import type { LinkPayload } from '../../../core/link/payload';
import { PasteLinkForm } from './PasteLinkForm';

export interface PasteLinkProps {
  onOpen(payload: LinkPayload): void;
  onClose(): void;
}

export function PasteLink(props: PasteLinkProps) {
  return (
    <Sheet title="Paste a link" onClose={props.onClose}>
      <PasteLinkForm {...props} />
    </Sheet>
  );
}

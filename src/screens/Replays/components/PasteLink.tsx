import { Overlay } from '../../../components/overlays/Overlay';
import { PasteLinkForm } from './PasteLinkForm';

export interface PasteLinkProps {
  onOpen(text: string): void;
  onClose(): void;
}

export function PasteLink(props: PasteLinkProps) {
  return (
    <Overlay title="Paste a link" onClose={props.onClose}>
      <PasteLinkForm {...props} />
    </Overlay>
  );
}

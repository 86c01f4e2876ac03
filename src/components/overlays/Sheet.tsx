import { useOverlay } from '../../hooks/useOverlay';
import type { OverlayProps } from './OverlayBody';
import { SlidingSheet } from './SlidingSheet';

/** Slides up from the bottom, and stays for as long as it is rendered. */
export function Sheet(props: OverlayProps & { tall?: boolean }) {
  useOverlay(open => <SlidingSheet {...props} open={open} />, props.onClose);
  return null;
}

import { useMemo, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import {
  CoveredContext,
  OverlayContext,
  type DrawOverlay,
} from '../../hooks/useOverlay';
import { InertView } from '../app/InertView';
import { OVERLAY_MS, useStyles } from './styles/Overlay.styles';

interface Layer {
  id: string;
  draw: DrawOverlay;
  open: boolean;
}

/** Draws overlays above the screens, and keeps a closed one until it has left. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [layers, setLayers] = useState<Layer[]>([]);
  const leavingMs = useReducedMotion() ? 0 : OVERLAY_MS;
  const overlays = useMemo(
    () => ({
      show: (id: string, draw: DrawOverlay) =>
        setLayers(old => {
          const layer = { id, draw, open: true };
          return old.some(other => other.id === id)
            ? old.map(other => (other.id === id ? layer : other))
            : [...old, layer];
        }),
      hide(id: string) {
        setLayers(old =>
          old.map(layer =>
            layer.id === id ? { ...layer, open: false } : layer,
          ),
        );
        setTimeout(
          () =>
            setLayers(old =>
              old.filter(layer => layer.open || layer.id !== id),
            ),
          leavingMs,
        );
      },
    }),
    [leavingMs],
  );
  const top = layers.filter(layer => layer.open).pop();
  return (
    <OverlayContext value={overlays}>
      <CoveredContext value={!!top}>
        <InertView role="main" inert={!!top}>
          {children}
        </InertView>
      </CoveredContext>
      {layers.map(layer => (
        <InertView
          key={layer.id}
          testID={layer.open ? undefined : 'leaving'}
          inert={layer !== top}
          style={[styles.cover, !layer.open && styles.leaving]}
        >
          {layer.draw(layer.open)}
        </InertView>
      ))}
    </OverlayContext>
  );
}

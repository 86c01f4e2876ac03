import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/FormulaPad.styles';

/** The ground of a docked keypad: below the screen's body, or beside it in landscape. */
export function PadFrame({ children }: { children: ReactNode }) {
  return <View style={useStyles().pad}>{children}</View>;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/Buttons.styles';

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/Chip.styles';

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

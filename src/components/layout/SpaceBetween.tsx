import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/ListRow.styles';

/** Its children at opposite ends of a line, or on two lines if they must. */
export function SpaceBetween({ children }: { children: ReactNode }) {
  return <View style={useStyles().spread}>{children}</View>;
}

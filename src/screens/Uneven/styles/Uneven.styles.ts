import { StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  stack: { gap: space.xs },
  fill: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { space } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
});

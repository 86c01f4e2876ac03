import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});

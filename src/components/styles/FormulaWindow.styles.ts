import { StyleSheet } from 'react-native';

const MOST_LINES = 3;

export const windowOf = (lineHeight: number, lines: number) => ({
  flexGrow: 0,
  minHeight: lines * lineHeight,
  maxHeight: MOST_LINES * lineHeight,
});

export const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  ruler: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});

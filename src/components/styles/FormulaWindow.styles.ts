import { StyleSheet } from 'react-native';

/** Room for the count of hidden lines, and for bold glyphs to be wider. */
export const LEFT_MARGIN = 30;

export const styles = StyleSheet.create({
  window: { justifyContent: 'flex-end', overflow: 'hidden' },
});

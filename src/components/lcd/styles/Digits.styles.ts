import { StyleSheet } from 'react-native';
import { LCD_ASPECT } from '../segments';

export const GHOST_OPACITY = 0.07;

const WIDEST = 400;

export const styles = StyleSheet.create({
  digits: {
    width: '100%',
    maxWidth: WIDEST,
    aspectRatio: LCD_ASPECT,
    alignSelf: 'flex-end',
    flexShrink: 1,
  },
});

import { StyleSheet } from 'react-native';
import { LCD_ASPECT } from './segments';

export const GHOST_OPACITY = 0.07;

export const styles = StyleSheet.create({
  digits: { width: '100%', aspectRatio: LCD_ASPECT },
});

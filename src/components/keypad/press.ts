import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** How a key sinks under a finger. */
export const PRESS = { shrink: 0.06, fade: 0.35 };

export interface KeyButtonProps {
  /** What a screen reader says. */
  name: string;
  /** For a key that stays on, such as a tip percentage. */
  selected?: boolean;
  capStyle: StyleProp<ViewStyle>;
  onPress(): void;
  longPress?: { label: string; run(): void };
  children: ReactNode;
}

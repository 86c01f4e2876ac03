import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InertView } from '../components/app/InertView';

/** A tab that is not chosen stays mounted behind the one that is. */
export function TabScene({ children }: { children: ReactNode }) {
  return <InertView inert={!useIsFocused()}>{children}</InertView>;
}

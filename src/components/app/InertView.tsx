import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles/AppShell.styles';

/** Fills its parent. While it is inert, no keyboard or screen reader gets in. */
export function InertView({ inert, ...rest }: ViewProps & { inert: boolean }) {
  // Only the browser build knows `inert`. On a phone, a view that could be
  // flattened would re-parent its children whenever `aria-hidden` changed.
  return (
    <View
      collapsable={false}
      aria-hidden={inert}
      {...{ inert }}
      style={useStyles().fill}
      {...rest}
    />
  );
}

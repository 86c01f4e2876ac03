import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles/Shell.styles';

/** Fills its parent. Unless `when` holds, no keyboard or screen reader gets in. */
export function Reachable({ when, ...rest }: ViewProps & { when: boolean }) {
  // Only the browser build knows `inert`.
  return (
    <View
      aria-hidden={!when}
      {...{ inert: !when }}
      style={useStyles().fill}
      {...rest}
    />
  );
}

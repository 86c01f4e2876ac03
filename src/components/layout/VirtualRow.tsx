import { memo, useMemo, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useEmptyHeight } from './useVirtualRows';

interface Props {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const Frame = memo(View);

/** A row that its list may leave empty while it is out of sight. */
export function VirtualRow({ style, children }: Props) {
  const view = useRef<View>(null);
  const height = useEmptyHeight(view);
  const sized = useMemo(() => [style, { height }], [style, height]);
  return (
    <Frame ref={view} collapsable={false} style={sized}>
      {!height && children}
    </Frame>
  );
}

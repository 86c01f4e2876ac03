import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import { useStyles } from '../styles/Dock.styles';
import { DOCK_TEXT_SCALE } from '../styles/Editor.styles';

/** In landscape, the part of the dock that has no room above the keys stands below the lines. */
export function DockSide({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().side}>
      <TextScaleLimit max={DOCK_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}

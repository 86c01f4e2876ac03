import type { ComponentPropsWithRef } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './styles/ScreenFrame.styles';

/** A scrolling body with the screen's margins. */
export function ScrollPage(props: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().page}
      {...props}
    />
  );
}

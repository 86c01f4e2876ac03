import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/ScreenFrame.styles';

/** A longer title is set smaller, so that the bar leaves room for the screen. */
const SHORT_TITLE = 20;

export interface AppBarProps {
  title: string;
  /** Only a screen that covers the tabs has a way back. */
  onBack?(): void;
  /** A tap on the title. */
  onRename?(): void;
  actions?: ReactNode;
  /** It stands inside another screen, which has the safe areas and messages. */
  pane?: boolean;
}

export const AppBar = memo(
  ({
    title,
    onBack,
    onRename,
    actions,
    pane,
    crowded,
  }: AppBarProps & { crowded: boolean }) => {
    const styles = useStyles();
    const heading = (
      <ThemedText
        role="heading"
        aria-level={pane ? 2 : 1}
        variant={title.length > SHORT_TITLE || crowded ? 'longTitle' : 'title'}
        style={[styles.title, !onBack && styles.inset]}
      >
        {title}
      </ThemedText>
    );
    return (
      <Appbar style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        )}
        {onRename ? (
          <Touchable
            aria-label={`${title}, rename`}
            style={styles.fill}
            onPress={onRename}
          >
            {heading}
          </Touchable>
        ) : (
          <View style={styles.fill}>{heading}</View>
        )}
        {actions}
      </Appbar>
    );
  },
);

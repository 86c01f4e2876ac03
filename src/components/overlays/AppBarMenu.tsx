import { useMemo } from 'react';
import { View } from 'react-native';
import { Menu, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../hooks/useOverlay';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { FocusScope } from './FocusScope';
import { MenuItems, type MenuProps } from './MenuItems';
import { useStyles } from './styles/Overlay.styles';

/** Drops from the end of the app bar, and stays for as long as it is rendered. */
export function AppBarMenu(props: MenuProps) {
  const styles = useStyles();
  const { width } = useTheme().viewport;
  const { top, right } = useSafeAreaInsets();
  const anchor = useMemo(
    () => ({ x: width - right - space.sm, y: top + space.sm }),
    [width, top, right],
  );
  useOverlay(
    open => (
      <View
        role="dialog"
        aria-modal
        aria-label={props.title}
        style={styles.cover}
      >
        <Portal.Host>
          <Menu
            visible={open}
            anchor={anchor}
            statusBarHeight={0}
            contentStyle={styles.menu}
            onDismiss={props.onClose}
          >
            <FocusScope
              open={open}
              onEscape={props.onClose}
              style={styles.scope}
            >
              <MenuItems {...props} />
            </FocusScope>
          </Menu>
        </Portal.Host>
      </View>
    ),
    props.onClose,
  );
  return null;
}

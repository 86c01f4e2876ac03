import { useIsFocused } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';
import { counted } from '../core/words';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { setAsideChanged } from '../store/uiSlice';
import { IconButton } from './Buttons';
import { Notice } from './Notice';

/** Stands on the screen in front while storage has something to report. */
export function StorageNotice({ style }: { style?: ViewStyle }) {
  const focused = useIsFocused();
  const dispatch = useAppDispatch();
  const failing = useAppSelector(state => state.ui.unwritten.length > 0);
  const unreadable = useAppSelector(state => state.ui.setAside.unreported);
  if (!focused || (!failing && unreadable === 0)) {
    return null;
  }
  const dismiss = () => dispatch(setAsideChanged({ unreported: 0 }));
  return (
    <View role="alert" style={style}>
      {failing ? (
        <Notice
          tone="changed"
          icon="content-save-alert-outline"
          message="Your latest changes are not stored yet. Keep the app open: it is retrying."
        />
      ) : (
        <Notice
          tone="changed"
          icon="file-alert-outline"
          message={`${counted(
            unreadable,
            'stored record',
          )} could not be read. Nothing was deleted: see Settings.`}
          action={
            <IconButton
              icon="close"
              tone="changed"
              label="Dismiss"
              onPress={dismiss}
            />
          }
        />
      )}
    </View>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectStorageProblem } from '../../store/storage/selectors';
import { setAsideChanged } from '../../store/ui/slice';
import { IconButton } from '../buttons/IconButton';
import { Notice } from './Notice';

/** Stands on the screen in front while storage has something to report. */
export function StorageNotice({ style }: { style?: ViewStyle }) {
  const focused = useIsFocused();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  const dismiss = () => dispatch(setAsideChanged({ unreported: 0 }));
  return focused && problem ? (
    <View role="alert" style={style}>
      <Notice
        tone="changed"
        icon="content-save-alert-outline"
        message={problem.message}
        action={
          problem.dismissable && (
            <IconButton
              icon="close"
              tone="changed"
              label="Dismiss"
              onPress={dismiss}
            />
          )
        }
      />
    </View>
  ) : null;
}

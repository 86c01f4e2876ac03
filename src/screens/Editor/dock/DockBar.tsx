import { View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppDispatch } from '../../../hooks/useStore';
import { editingEnded } from '../../../store/editor/slice';
import { ReplayAnswer } from '../components/ReplayAnswer';
import { useStyles } from '../styles/Dock.styles';

/** The answer, and the way out of the dock. */
export function DockBar({ id }: { id: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.bar}>
      <ReplayAnswer id={id} />
      <Touchable
        aria-label="Done"
        style={styles.done}
        onPress={() => dispatch(editingEnded())}
      >
        <ThemedText variant="action" tone="accent">
          Done
        </ThemedText>
      </Touchable>
    </View>
  );
}

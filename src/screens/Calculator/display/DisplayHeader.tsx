import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPreview } from '../../../store/calculator/selectors';
import { selectStorageProblem } from '../../../store/storage/selectors';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';
import type { DisplayProps } from './Display';
import { MemoryLights } from './MemoryLights';

/** The memory lights and a caption, which give way to the cause of an error or a storage problem. */
export function DisplayHeader({
  caption,
  status,
}: Pick<DisplayProps, 'caption' | 'status'>) {
  const styles = useStyles();
  const { tight } = useLayout();
  const cause = useAppSelector(state =>
    state.settings.mode === 'tip' ? null : selectPreview(state).cause,
  );
  const problem = useAppSelector(selectStorageProblem)?.brief;
  return (
    <View style={[styles.header, !tight && styles.tallHeader]}>
      {cause || problem ? (
        <ThemedText
          role={cause ? undefined : 'alert'}
          variant="captionStrong"
          tone="error"
          style={styles.cause}
        >
          {cause ?? problem}
        </ThemedText>
      ) : (
        status ?? (
          <>
            <MemoryLights />
            {caption && (
              <ThemedText variant="overline" tone="lcdMuted">
                {caption}
              </ThemedText>
            )}
          </>
        )
      )}
    </View>
  );
}

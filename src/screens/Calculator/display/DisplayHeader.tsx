import { View } from 'react-native';
import { Txt } from '../../../components/Txt';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPreview } from '../../../store/selectors';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';
import { MemoryLights } from './MemoryLights';

/** The memory lights and a caption, which give way to the cause of an error. */
export function DisplayHeader({ caption }: { caption?: string }) {
  const styles = useStyles();
  const { tight } = useLayout();
  const cause = useAppSelector(state =>
    state.settings.mode === 'tip' ? null : selectPreview(state).cause,
  );
  return (
    <View style={[styles.header, !tight && styles.tallHeader]}>
      {cause ? (
        <Txt variant="captionStrong" tone="error" style={styles.cause}>
          {cause}
        </Txt>
      ) : (
        <>
          <MemoryLights />
          {caption && (
            <Txt variant="overline" tone="lcdMuted">
              {caption}
            </Txt>
          )}
        </>
      )}
    </View>
  );
}

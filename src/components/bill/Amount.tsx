import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Bill.styles';

interface Props
  extends Pick<
    ComponentProps<typeof ThemedText>,
    'variant' | 'tone' | 'testID'
  > {
  /** Shown struck through, if it differs. */
  was?: string | null;
  children: string;
}

/** A result at the end of its row. */
export function Amount({ was, variant = 'figure', ...text }: Props) {
  const styles = useStyles();
  if (!was || was === text.children) {
    return <ThemedText variant={variant} style={styles.alone} {...text} />;
  }
  return (
    <View style={styles.figures}>
      <ThemedText
        role="img"
        aria-label={`was ${was}`}
        variant="caption"
        tone="muted"
        fits={was}
        style={styles.struck}
      >
        {was}
      </ThemedText>
      <ThemedText variant={variant} {...text} />
    </View>
  );
}

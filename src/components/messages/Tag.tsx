import { ThemedText } from '../text/ThemedText';
import type { NoticeTone } from './Notice';
import { useStyles } from './styles/Notice.styles';

export function Tag({
  tone = 'accent',
  children,
}: {
  tone?: NoticeTone;
  children: string;
}) {
  const styles = useStyles();
  return (
    <ThemedText
      variant="captionStrong"
      tone={tone}
      style={[styles.tag, styles[tone]]}
    >
      {children}
    </ThemedText>
  );
}

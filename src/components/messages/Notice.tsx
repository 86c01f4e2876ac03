import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Notice.styles';

export type NoticeTone = 'accent' | 'changed';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  tone?: NoticeTone;
  /** An icon button at its end. */
  action?: ReactNode;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        {title && (
          <ThemedText variant="smallStrong" tone={tone}>
            {title}
          </ThemedText>
        )}
        <ThemedText variant="small" tone={tone}>
          {message}
        </ThemedText>
      </View>
      {action}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Notice.styles';
import { Txt } from './Txt';

type NoticeTone = 'accent' | 'changed';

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
          <Txt variant="smallStrong" tone={tone}>
            {title}
          </Txt>
        )}
        <Txt variant="small" tone={tone}>
          {message}
        </Txt>
      </View>
      {action}
    </View>
  );
}

export function Tag({
  tone = 'accent',
  children,
}: {
  tone?: NoticeTone;
  children: string;
}) {
  const styles = useStyles();
  return (
    <Txt variant="captionStrong" tone={tone} style={[styles.tag, styles[tone]]}>
      {children}
    </Txt>
  );
}

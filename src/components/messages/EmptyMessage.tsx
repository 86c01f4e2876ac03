import { View } from 'react-native';
import { ButtonRow } from '../buttons/ButtonRow';
import { TextButton } from '../buttons/TextButton';
import { Icon, type IconName } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { styles } from './styles/EmptyMessage.styles';

interface Props {
  icon: IconName;
  title: string;
  advice: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed state, and what to do next. */
export function EmptyMessage({ icon, title, advice, action }: Props) {
  return (
    <View style={styles.blank}>
      <Icon name={icon} tone="muted" size="lg" />
      <ThemedText variant="strong" style={styles.centred}>
        {title}
      </ThemedText>
      <ThemedText variant="small" tone="muted" style={styles.centred}>
        {advice}
      </ThemedText>
      {action && (
        <ButtonRow>
          <TextButton {...action} />
        </ButtonRow>
      )}
    </View>
  );
}

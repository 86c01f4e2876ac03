import { View } from 'react-native';
import { ButtonRow, TextButton } from './Buttons';
import { Icon, type IconName } from './Icon';
import { styles } from './styles/Blank.styles';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  advice: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed state, and what to do next. */
export function Blank({ icon, title, advice, action }: Props) {
  return (
    <View style={styles.blank}>
      <Icon name={icon} tone="muted" size="lg" />
      <Txt variant="strong" style={styles.centred}>
        {title}
      </Txt>
      <Txt variant="small" tone="muted" style={styles.centred}>
        {advice}
      </Txt>
      {action && (
        <ButtonRow>
          <TextButton {...action} />
        </ButtonRow>
      )}
    </View>
  );
}

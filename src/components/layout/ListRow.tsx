import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { InertView } from '../app/InertView';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../text/Icon';
import { ThemedText, type Tone } from '../text/ThemedText';
import { SpaceBetween } from './SpaceBetween';
import { useStyles } from './styles/ListRow.styles';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  end?: ReactNode;
  selected?: boolean;
  /** Makes the row a switch. */
  checked?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  end,
  selected,
  checked,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <SpaceBetween>
        <View style={styles.words}>
          <ThemedText variant="strong" tone={tone}>
            {title}
          </ThemedText>
          {!!detail && (
            <ThemedText variant="caption" tone="muted">
              {detail}
            </ThemedText>
          )}
        </View>
        {end}
      </SpaceBetween>
      {selected && <Icon name="check" tone="accent" />}
      {isSwitch && (
        // The whole row is the control.
        <InertView inert style={styles.untouchable}>
          <Switch value={checked} />
        </InertView>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      selected={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

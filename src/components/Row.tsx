import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStyles } from './styles/Row.styles';
import { Tap } from './Tap';
import { Txt, type Tone } from './Txt';

export interface RowProps {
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

export function Row({
  title,
  detail,
  icon,
  tone,
  end,
  selected,
  checked,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <Spread>
        <View style={styles.words}>
          <Txt variant="strong" tone={tone}>
            {title}
          </Txt>
          {!!detail && (
            <Txt variant="caption" tone="muted">
              {detail}
            </Txt>
          )}
        </View>
        {end}
      </Spread>
      {selected && <Icon name="check" tone="accent" />}
      {isSwitch && (
        <Icon
          name={checked ? 'toggle-switch' : 'toggle-switch-off-outline'}
          tone={checked ? 'accent' : 'muted'}
          size="lg"
        />
      )}
    </>
  );
  return onPress ? (
    <Tap
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      selected={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Its children at opposite ends of a line, or on two lines if they must. */
export function Spread({ children }: { children: ReactNode }) {
  return <View style={useStyles().spread}>{children}</View>;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/Panel.styles';
import { Txt } from './Txt';

export function Overline({ children }: { children: string }) {
  return (
    <Txt
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      style={useStyles().overline}
    >
      {children}
    </Txt>
  );
}

interface Props {
  title?: string;
  /** For content that has no padding of its own, as rows do. */
  padded?: boolean;
  highlighted?: boolean;
  children: ReactNode;
}

/** A white card, under a small upper-case title. */
export function Panel({ title, padded, highlighted, children }: Props) {
  const styles = useStyles();
  return (
    <View>
      {title && <Overline>{title}</Overline>}
      <View
        style={[
          styles.card,
          padded && styles.padded,
          highlighted && styles.highlighted,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

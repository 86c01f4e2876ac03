import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from './SectionTitle';
import { useStyles } from './styles/Panel.styles';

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
      {title && <SectionTitle>{title}</SectionTitle>}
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

import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Panel.styles';

export function SectionTitle({ children }: { children: string }) {
  return (
    <ThemedText
      role="heading"
      aria-level={2}
      variant="overline"
      tone="muted"
      style={useStyles().overline}
    >
      {children}
    </ThemedText>
  );
}

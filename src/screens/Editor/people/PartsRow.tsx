import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { PlainInput } from '../../../components/fields/PlainInput';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { ThemedText } from '../../../components/text/ThemedText';
import { MAX_PARTS } from '../../../core/replay/model';
import { useStyles } from '../styles/Sheet.styles';

interface Props {
  name: string;
  parts: number;
  onChange(parts: number): void;
}

export function PartsRow({ name, parts, onChange }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const step = (by: number) => () => {
    setTyped(null);
    onChange(parts + by);
  };
  return (
    <SpaceBetween>
      <ThemedText style={styles.words}>{name}</ThemedText>
      <View style={styles.stepper}>
        <IconButton
          icon="minus-circle-outline"
          tone="accent"
          label={`Fewer parts for ${name}`}
          disabled={parts === 0}
          onPress={step(-1)}
        />
        <PlainInput
          selectTextOnFocus
          inputMode="numeric"
          aria-label={`Parts for ${name}`}
          value={typed ?? String(parts)}
          style={styles.parts}
          onBlur={() => setTyped(null)}
          onChangeText={text => {
            const digits = text.replace(/\D/g, '');
            const count = Math.min(Number(digits), MAX_PARTS);
            setTyped(digits && String(count));
            onChange(count);
          }}
        />
        <IconButton
          icon="plus-circle-outline"
          tone="accent"
          label={`More parts for ${name}`}
          disabled={parts === MAX_PARTS}
          onPress={step(1)}
        />
      </View>
    </SpaceBetween>
  );
}

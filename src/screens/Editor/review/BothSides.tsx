import { View } from 'react-native';
import { ThemedText } from '../../../components/text/ThemedText';
import type { Contrast } from '../../../core/merge/review';
import { plainText } from '../../../core/text';

export function BothSides({ title, mine, theirs }: Omit<Contrast, 'key'>) {
  return (
    <View accessible>
      <ThemedText variant="strong">{title}</ThemedText>
      <ThemedText variant="small">{plainText(`Mine: ${mine}`)}</ThemedText>
      <ThemedText variant="small">{plainText(`Theirs: ${theirs}`)}</ThemedText>
    </View>
  );
}

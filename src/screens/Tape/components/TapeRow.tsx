import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/buttons/IconButton';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize, localizeFormula } from '../../../core/amount/style';
import { describeConversion } from '../../../core/convert/conversion';
import { wrappable } from '../../../core/display/spans';
import { speak } from '../../../core/display/speech';
import { bareNumber, type TapeEntry } from '../../../core/tape/tape';
import { useTaps } from '../../../hooks/useGestures';
import { formatTime, numberStyle } from '../../../services/device/region';
import { useStyles } from '../styles/Tape.styles';
import { SelectBox } from './SelectBox';

interface Props {
  entry: TapeEntry;
  selected: boolean;
  /** While an entry is being corrected, the rows have no buttons. */
  correcting: 'this' | 'other' | null;
  onTap(entry: TapeEntry): void;
  onNote(entry: TapeEntry): void;
  onMenu(entry: TapeEntry): void;
}

const ACTIONS = [{ name: 'note', label: 'Edit note' }];
/** A formula this short never needs a second line. */
const ONE_LINE = 14;

export const TapeRow = memo(
  ({ entry, selected, correcting, onTap, onNote, onMenu }: Props) => {
    const styles = useStyles();
    const { expression, result, note, createdAt, conversion } = entry;
    const taps = useTaps(
      () => onTap(entry),
      () => onNote(entry),
    );
    const number = bareNumber(entry);
    const spoken = speak(number ?? result, numberStyle);
    const words = number
      ? spoken
      : `${speak(expression, numberStyle)} equals ${spoken}`;
    const formula = (
      expression.length > ONE_LINE ? wrappable : localizeFormula
    )(expression, numberStyle);
    const time = [
      formatTime(createdAt),
      conversion && describeConversion(conversion),
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      <View
        testID="tape-row"
        style={[
          styles.row,
          selected && styles.selected,
          correcting === 'this' && styles.correcting,
        ]}
      >
        {!correcting && (
          <SelectBox
            role="checkbox"
            label={`Select ${words}`}
            selected={selected}
            onPress={() => onTap(entry)}
          />
        )}
        <GestureDetector gesture={taps} touchAction="pan-y">
          <View
            accessible
            role="group"
            aria-label={[words, time, note].filter(Boolean).join(', ')}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={() => onNote(entry)}
            style={[styles.body, correcting && styles.inset]}
          >
            <ThemedText fits={formula} style={styles.right}>
              {!number && `${formula} = `}
              <ThemedText variant="figure">
                {localize(number ?? result, numberStyle)}
              </ThemedText>
            </ThemedText>
            <ThemedText variant="caption" tone="muted" style={styles.right}>
              {time}
              {note && ' · '}
              {note && (
                <ThemedText variant="captionStrong" tone="accent">
                  {note}
                </ThemedText>
              )}
            </ThemedText>
          </View>
        </GestureDetector>
        {!correcting && (
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={`More for ${words}`}
            onPress={() => onMenu(entry)}
          />
        )}
      </View>
    );
  },
);

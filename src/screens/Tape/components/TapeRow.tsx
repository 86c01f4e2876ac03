import { memo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/Buttons';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { localize, localizeFormula } from '../../../core/amount/style';
import { wrappable } from '../../../core/keypad/spans';
import { speak } from '../../../core/keypad/speech';
import type { TapeEntry } from '../../../core/tape/tape';
import { useTaps } from '../../../hooks/useGestures';
import { formatTime, numberStyle } from '../../../services/region';
import { useStyles } from '../styles/Tape.styles';

interface Props {
  entry: TapeEntry;
  selected: boolean;
  onToggle(entry: TapeEntry): void;
  onNote(entry: TapeEntry): void;
  onMenu(entry: TapeEntry): void;
}

const ACTIONS = [{ name: 'note', label: 'Edit note' }];
/** A formula this short never needs a second line. */
const ONE_LINE = 14;

export const TapeRow = memo(
  ({ entry, selected, onToggle, onNote, onMenu }: Props) => {
    const styles = useStyles();
    const { expression, result, note, createdAt } = entry;
    const taps = useTaps(
      () => onToggle(entry),
      () => onNote(entry),
    );
    const words = `${speak(expression, numberStyle)} equals ${speak(
      result,
      numberStyle,
    )}`;
    const formula = (
      expression.length > ONE_LINE ? wrappable : localizeFormula
    )(expression, numberStyle);
    const time = formatTime(createdAt);
    return (
      <View testID="tape-row" style={[styles.row, selected && styles.selected]}>
        <Tap
          role="checkbox"
          aria-checked={selected}
          aria-label={`Select ${words}`}
          style={styles.check}
          onPress={() => onToggle(entry)}
        >
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            tone={selected ? 'accent' : 'muted'}
          />
        </Tap>
        <GestureDetector gesture={taps} touchAction="pan-y">
          <View
            accessible
            role="group"
            aria-label={[words, time, note].filter(Boolean).join(', ')}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={() => onNote(entry)}
            style={styles.body}
          >
            <Txt fits={formula} style={styles.right}>
              {formula}
              {' = '}
              <Txt variant="figure">{localize(result, numberStyle)}</Txt>
            </Txt>
            <Txt variant="caption" tone="muted" style={styles.right}>
              {time}
              {note && ' · '}
              {note && (
                <Txt variant="captionStrong" tone="accent">
                  {note}
                </Txt>
              )}
            </Txt>
          </View>
        </GestureDetector>
        <IconButton
          icon="dots-vertical"
          tone="muted"
          label={`More for ${words}`}
          onPress={() => onMenu(entry)}
        />
      </View>
    );
  },
);

import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { ChipRow } from '../../../components/buttons/ChipRow';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { toggledFor } from '../../../core/bill/people';
import { partsOf } from '../../../core/replay/model';
import { audienceOf } from '../../../core/results/present';
import { useAppDispatch } from '../../../hooks/useStore';
import { editLine } from '../../../store/editor/actions';
import type { LineOptionProps } from '../props';
import { useStyles } from '../styles/Dock.styles';
import { AudienceSheet } from './AudienceSheet';
import { PayerChips } from './PayerChips';

/** With more people, a second set of names could be taken for the first, so it stays in the sheet. */
const MOST_PAYERS = 8;

/** In the dock: a tap on a name says who a line is for, and who paid unless one person paid for all. */
export function LinePeople({
  isSum,
  ...props
}: LineOptionProps & { isSum: boolean }) {
  const { replay, line, index } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const parts = partsOf(line);
  const isItem = line.for ? line.for !== 'proportion' : !isSum;
  const asksPayer =
    line.for &&
    (!replay.paidBy || line.paidBy) &&
    replay.people.length <= MOST_PAYERS;
  const opener = {
    name: `Who L${index + 1} is for: ${
      audienceOf(line, replay.people) ?? 'nobody'
    }`,
    onPress: () => setOpen(true),
  };
  // Taking back the only name undoes the tap that chose it.
  const toggle = (id: string) =>
    dispatch(
      editLine(replay.id, line.id, { for: toggledFor(line, id) ?? 'everyone' }),
    );
  return (
    <>
      <ChipRow>
        {isItem ? (
          <>
            <Touchable
              aria-label={opener.name}
              style={styles.caption}
              onPress={opener.onPress}
            >
              <ThemedText variant="captionStrong" tone="accent">
                {line.for === 'everyone' ? 'For all' : 'For'}
              </ThemedText>
              <Icon name="chevron-down" tone="accent" size="sm" />
            </Touchable>
            {replay.people.map(({ id, name }) => (
              <Chip
                key={id}
                label={(parts[id] ?? 0) > 1 ? `${name} ×${parts[id]}` : name}
                name={`For ${name}`}
                selected={!!parts[id]}
                onPress={() => toggle(id)}
              />
            ))}
          </>
        ) : (
          <Chip
            opens
            label={line.for ? 'Shared in proportion' : 'For nobody'}
            {...opener}
          />
        )}
      </ChipRow>
      {asksPayer && (
        <ChipRow>
          <View style={styles.caption}>
            <ThemedText variant="captionStrong" tone="muted">
              Paid
            </ThemedText>
          </View>
          <PayerChips {...props} />
        </ChipRow>
      )}
      {open && <AudienceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

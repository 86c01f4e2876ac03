import { useState } from 'react';
import { View } from 'react-native';
import { localize } from '../../core/amount/style';
import type { PersonShare } from '../../core/bill/settlement';
import { personCaption, withCurrency } from '../../core/bill/wording';
import type { Content } from '../../core/replay/model';
import { numberStyle } from '../../services/device/region';
import { Touchable } from '../buttons/Touchable';
import { SpaceBetween } from '../layout/SpaceBetween';
import { VirtualRow } from '../layout/VirtualRow';
import { Icon } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { Amount } from './Amount';
import { ShareReasons } from './ShareReasons';
import { useStyles } from './styles/Bill.styles';

interface Props {
  content: Content;
  person: PersonShare;
  /** The same person before a change. */
  before?: PersonShare;
  isFirst: boolean;
}

/** What a person owes. A tap shows why. */
export function PersonRow({ content, person, before, isFirst }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const money = (amount: string) =>
    withCurrency(localize(amount, numberStyle), content.currency, numberStyle);
  return (
    <VirtualRow style={!isFirst && styles.divided}>
      <View testID={`person-${person.name}`} style={open && styles.open}>
        <Touchable
          aria-expanded={open}
          style={styles.row}
          onPress={() => setOpen(!open)}
        >
          <SpaceBetween>
            <ThemedText style={styles.caption}>
              {personCaption(person)}
            </ThemedText>
            <Amount
              testID="person-amount"
              was={before && money(before.headline)}
            >
              {money(person.headline)}
            </Amount>
          </SpaceBetween>
          <Icon name={open ? 'chevron-down' : 'chevron-right'} tone="muted" />
        </Touchable>
        {open && <ShareReasons content={content} person={person} />}
      </View>
    </VirtualRow>
  );
}

import { View } from 'react-native';
import { debtorsFirst } from '../../core/bill/settlement';
import { checksOf } from '../../core/bill/wording';
import { byId } from '../../core/replay/binding';
import type { Content } from '../../core/replay/model';
import { numberStyle } from '../../services/device/region';
import { Icon } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { PersonRow } from './PersonRow';
import { useStyles } from './styles/Bill.styles';

/** Rows for a card: who owes what, debtors first, and what was checked. `before` is struck through. */
export function Shares({
  content,
  before,
}: {
  content: Content;
  before?: Content;
}) {
  const styles = useStyles();
  const people = debtorsFirst(content);
  const earlier = byId(before ? debtorsFirst(before) : []);
  const { passed, problems } = checksOf(content, numberStyle);
  const checks = problems.length > 0 ? problems : passed ? [passed] : [];
  const tone = problems.length > 0 ? 'changed' : 'success';
  return (
    <>
      {people.map((person, index) => (
        <PersonRow
          key={person.id}
          content={content}
          person={person}
          before={earlier.get(person.id)}
          isFirst={index === 0}
        />
      ))}
      {checks.length > 0 && (
        <View style={[styles.check, people.length > 0 && styles.divided]}>
          <Icon
            name={problems.length > 0 ? 'alert-outline' : 'check'}
            tone={tone}
            size="sm"
          />
          <ThemedText variant="small" tone={tone} style={styles.checkText}>
            {checks.join(' ')}
          </ThemedText>
        </View>
      )}
    </>
  );
}

import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { ThemedText } from '../../../components/text/ThemedText';
import { MAX_PEOPLE } from '../../../core/money/split';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { tipChanged } from '../../../store/calculator/formsSlice';
import { useStyles } from '../styles/Tip.styles';
import { PerPerson } from './PerPerson';

export function People() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const people = useAppSelector(state => state.forms.tip.people);
  const step = (by: number) => dispatch(tipChanged({ people: people + by }));
  return (
    <View style={styles.card}>
      <SpaceBetween>
        <View>
          <ThemedText
            variant="overline"
            tone="muted"
            style={styles.peopleLabel}
          >
            People
          </ThemedText>
          <View style={styles.stepper}>
            <IconButton
              icon="minus-circle-outline"
              tone="accent"
              label="Fewer people"
              disabled={people <= 1}
              onPress={() => step(-1)}
            />
            <ThemedText testID="People" variant="bigFigure">
              {people}
            </ThemedText>
            <IconButton
              icon="plus-circle-outline"
              tone="accent"
              label="More people"
              disabled={people >= MAX_PEOPLE}
              onPress={() => step(1)}
            />
          </View>
        </View>
        <PerPerson />
      </SpaceBetween>
    </View>
  );
}

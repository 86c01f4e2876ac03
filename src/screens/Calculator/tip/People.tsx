import { View } from 'react-native';
import { IconButton } from '../../../components/Buttons';
import { Spread } from '../../../components/Row';
import { Txt } from '../../../components/Txt';
import { localize, localizeFormula } from '../../../core/amount/style';
import { MAX_PEOPLE } from '../../../core/money/split';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import { tipChanged } from '../../../store/formsSlice';
import { selectSplit } from '../../../store/selectors';
import { useStyles } from '../styles/Tip.styles';

function Share() {
  const styles = useStyles();
  const split = useAppSelector(selectSplit);
  const share = localize(split.perPerson, numberStyle);
  const note = split.note && localizeFormula(split.note, numberStyle);
  useAnnouncement(
    `Total ${localize(split.total, numberStyle)}, ${share} per person. ${
      note ?? ''
    }`,
  );
  return (
    <View accessible style={styles.share}>
      <Txt variant="overline" tone="muted">
        Per person
      </Txt>
      <Txt testID="Per person" variant="bigFigure">
        {share}
      </Txt>
      <Txt variant="caption" tone="muted">
        {note ?? 'Even shares'}
      </Txt>
    </View>
  );
}

export function People() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const people = useAppSelector(state => state.forms.tip.people);
  const step = (by: number) => dispatch(tipChanged({ people: people + by }));
  return (
    <View style={styles.card}>
      <Spread>
        <View>
          <Txt variant="overline" tone="muted" style={styles.peopleLabel}>
            People
          </Txt>
          <View style={styles.stepper}>
            <IconButton
              icon="minus-circle-outline"
              tone="accent"
              label="Fewer people"
              disabled={people <= 1}
              onPress={() => step(-1)}
            />
            <Txt testID="People" variant="bigFigure">
              {people}
            </Txt>
            <IconButton
              icon="plus-circle-outline"
              tone="accent"
              label="More people"
              disabled={people >= MAX_PEOPLE}
              onPress={() => step(1)}
            />
          </View>
        </View>
        <Share />
      </Spread>
    </View>
  );
}

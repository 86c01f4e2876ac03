import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../components/Icon';
import { Tap } from '../../../components/Tap';
import { Txt } from '../../../components/Txt';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTerms } from '../../../store/selectors';
import { useStyles } from '../styles/Display.styles';

const FEWEST_TERMS = 3;

/** Opens a long formula as a list. */
export function TermsButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useAppSelector(state => {
    const { length } = selectTerms(state);
    return length >= FEWEST_TERMS ? length : null;
  });
  return count ? (
    <Tap
      aria-label={`${count} terms, show as a list`}
      style={styles.terms}
      onPress={() => navigation.navigate('Terms')}
    >
      <Icon name="format-list-numbered" tone="accent" size="sm" />
      <Txt tone="accent" style={styles.termCount}>
        {count}
      </Txt>
    </Tap>
  ) : null;
}

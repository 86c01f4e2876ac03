import { useNavigation } from '@react-navigation/native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { ThemedText } from '../../../components/text/ThemedText';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTerms } from '../../../store/calculator/selectors';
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
    <Touchable
      aria-label={`${count} terms, show as a list`}
      style={styles.terms}
      onPress={() => navigation.navigate('Terms')}
    >
      <Icon name="format-list-numbered" tone="accent" size="sm" />
      <ThemedText tone="accent" style={styles.termCount}>
        {count}
      </ThemedText>
    </Touchable>
  ) : null;
}

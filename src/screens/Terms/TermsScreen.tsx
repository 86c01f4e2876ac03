import { useMemo } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/buttons/TextButton';
import { GroupedList } from '../../components/layout/GroupedList';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TotalBar } from '../../components/layout/TotalBar';
import { ThemedText } from '../../components/text/ThemedText';
import { localize } from '../../core/amount/style';
import { withDecimalsOf, type Term } from '../../core/display/terms';
import { MAX_LINES } from '../../core/replay/model';
import { fromTerms } from '../../core/replay/templates';
import { counted } from '../../core/text';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { numberStyle } from '../../services/device/region';
import { pressKey } from '../../store/calculator/actions';
import { selectPreview, selectTerms } from '../../store/calculator/selectors';
import { toastShown } from '../../store/ui/slice';
import { TermRow } from './components/TermRow';
import { useStyles } from './styles/Terms.styles';

/** The keypad's formula as a list, with a running total. */
export function TermsScreen({ navigation }: ScreenProps<'Terms'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openNew } = useOpenReplay();
  const terms = useAppSelector(selectTerms);
  const { formula, caret } = useAppSelector(state => state.keypad.entry);
  const { value } = useAppSelector(selectPreview);
  const groups = useMemo(() => [{ rows: [...terms.entries()] }], [terms]);
  const atCaret = terms.find(term => term.end >= caret);

  function correct({ end, kind }: Term) {
    dispatch(pressKey({ caret: end, select: kind === 'number' }));
    navigation.goBack();
  }

  const replay = () =>
    terms.length < MAX_LINES
      ? openNew(fromTerms(terms))
      : dispatch(
          toastShown(`A Replay holds ${MAX_LINES - 1} terms and their total`),
        );

  return (
    <ScreenFrame
      title={counted(terms.length, 'term')}
      onBack={navigation.goBack}
      footer={
        <TotalBar
          label="Total"
          testID="terms-total"
          total={
            value === null
              ? 'Error'
              : localize(withDecimalsOf(formula, value), numberStyle)
          }
        >
          <TextButton look="outlined" label="REPLAY" onPress={replay} />
          <TextButton label="Done" onPress={navigation.goBack} />
        </TotalBar>
      }
    >
      <GroupedList
        groups={groups}
        idOf={([index]) => String(index)}
        header={
          <View style={styles.hint}>
            <ThemedText variant="caption" tone="muted">
              Tap a term to correct it on the keypad.
            </ThemedText>
          </View>
        }
        renderRow={([index, term]) => (
          <TermRow
            formula={formula}
            term={term}
            number={index + 1}
            current={term === atCaret}
            onPress={() => correct(term)}
          />
        )}
      />
    </ScreenFrame>
  );
}

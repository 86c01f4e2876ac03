import { useMemo } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/Buttons';
import { Frame } from '../../components/Frame';
import { GroupedList } from '../../components/GroupedList';
import { TotalBar } from '../../components/TotalBar';
import { Txt } from '../../components/Txt';
import { localize } from '../../core/amount/style';
import { withDecimalsOf, type Term } from '../../core/keypad/terms';
import { MAX_LINES } from '../../core/link/payload';
import { termsSheet } from '../../core/replay/seeds';
import { counted } from '../../core/words';
import { useOpenReplay } from '../../hooks/useOpenReplay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { numberStyle } from '../../services/region';
import { pressKey } from '../../store/calculatorActions';
import { selectPreview, selectTerms } from '../../store/selectors';
import { toasted } from '../../store/uiSlice';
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
      ? openNew(termsSheet(terms))
      : dispatch(
          toasted(`A Replay holds ${MAX_LINES - 1} terms and their total`),
        );

  return (
    <Frame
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
            <Txt variant="caption" tone="muted">
              Tap a term to correct it on the keypad.
            </Txt>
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
    </Frame>
  );
}

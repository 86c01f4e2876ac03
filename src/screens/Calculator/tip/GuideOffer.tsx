import { useIsFocused } from '@react-navigation/native';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextButton } from '../../../components/buttons/TextButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/text/ThemedText';
import type { TipForm } from '../../../core/money/forms';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { billSelected, tipChanged } from '../../../store/calculator/formsSlice';
import { settingsChanged } from '../../../store/settings/slice';
import { guideMoved } from '../../../store/ui/slice';

const EXAMPLE: TipForm = { bill: '90', tipPercent: 20, people: 4 };

/** The first step of the guide. It waits behind a link. */
export function GuideOffer() {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const due = useAppSelector(
    state => !state.settings.guideDone && state.ui.mayOfferGuide,
  );
  const skip = () => dispatch(settingsChanged({ guideDone: true }));
  const begin = (form: Partial<TipForm>) => {
    dispatch(settingsChanged({ guideDone: true, mode: 'tip' }));
    dispatch(tipChanged(form));
    dispatch(billSelected());
    dispatch(guideMoved('send'));
  };
  return due && focused ? (
    <Sheet title="Split a bill, send the proof" onClose={skip}>
      <ThemedText>
        Work out the tip and each share, then send it as a link. Friends see
        every line recalculated on their own phone, with or without the app.
      </ThemedText>
      <ButtonRow>
        <TextButton label="Try example" onPress={() => begin(EXAMPLE)} />
        <TextButton
          look="outlined"
          label="Use my amount"
          onPress={() => begin({})}
        />
      </ButtonRow>
      <TextButton look="bare" label="Skip" onPress={skip} />
    </Sheet>
  ) : null;
}

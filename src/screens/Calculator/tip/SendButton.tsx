import { useStore } from 'react-redux';
import { ButtonRow, TextButton } from '../../../components/Buttons';
import { billSheet } from '../../../core/replay/seeds';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasBill } from '../../../store/selectors';
import type { State } from '../../../store/state';
import { guideMoved, toasted } from '../../../store/uiSlice';
import { ENTER_BILL } from './TipDisplay';

export function SendButton() {
  const store = useStore<State>();
  const { openNew } = useOpenReplay();
  const hasBill = useAppSelector(selectHasBill);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');

  async function send() {
    const { bill, tipPercent, people } = store.getState().forms.tip;
    if (!hasBill) {
      store.dispatch(toasted(ENTER_BILL));
    } else if ((await openNew(billSheet(bill, tipPercent, people))) && guided) {
      store.dispatch(guideMoved('share'));
    }
  }

  return (
    <ButtonRow>
      {guided && (
        <TextButton
          look="bare"
          label="Skip"
          onPress={() => store.dispatch(guideMoved(null))}
        />
      )}
      <TextButton label="SEND" highlighted={guided && hasBill} onPress={send} />
    </ButtonRow>
  );
}

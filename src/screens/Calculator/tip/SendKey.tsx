import { useStore } from 'react-redux';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { billSheet } from '../../../core/replay/seeds';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppSelector } from '../../../hooks/useStore';
import { selectHasBill } from '../../../store/selectors';
import type { State } from '../../../store/state';
import { guideMoved, toasted } from '../../../store/uiSlice';
import { ENTER_BILL } from './TipAndTotal';

export function SendKey() {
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
    <KeyCap
      look="equals"
      label="SEND"
      name="SEND"
      feel="="
      highlighted={guided && hasBill}
      onPress={send}
    />
  );
}

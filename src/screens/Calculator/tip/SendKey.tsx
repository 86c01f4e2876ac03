import { useStore } from 'react-redux';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { tipTemplate } from '../../../core/replay/templates';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppSelector } from '../../../hooks/useStore';
import { billSelected } from '../../../store/calculator/formsSlice';
import { selectHasBill } from '../../../store/calculator/selectors';
import type { State } from '../../../store/state';
import { guideMoved, toastShown } from '../../../store/ui/slice';
import { ENTER_BILL } from './TipAndTotal';

export function SendKey() {
  const store = useStore<State>();
  const { openNew } = useOpenReplay();
  const hasBill = useAppSelector(selectHasBill);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');

  async function send() {
    const { bill, tipPercent, people } = store.getState().forms.tip;
    if (!hasBill) {
      store.dispatch(toastShown(ENTER_BILL));
      return;
    }
    const id = await openNew(tipTemplate(bill, tipPercent, people));
    if (id) {
      store.dispatch(billSelected());
      store.dispatch(guideMoved(guided ? { share: id } : null));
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

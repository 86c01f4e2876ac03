import { TextButton } from '../../../components/buttons/TextButton';
import { itemsTemplate } from '../../../core/replay/templates';
import { useOpenReplay } from '../../../hooks/useOpenReplay';
import { useAppSelector } from '../../../hooks/useStore';

/** Leads to a Replay with this tip and head count, for a bill that is not split evenly. */
export function SplitByItem() {
  const { openNew } = useOpenReplay();
  const tipPercent = useAppSelector(state => state.forms.tip.tipPercent);
  const people = useAppSelector(state => state.forms.tip.people);
  const guided = useAppSelector(state => state.ui.guideStep === 'send');
  return (
    !guided && (
      <TextButton
        look="bare"
        label="Split by item"
        onPress={() => openNew(itemsTemplate(tipPercent, people))}
      />
    )
  );
}

import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useAppDispatch } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import type { ReplaySheetProps } from '../props';

export function PayerSheet({ replay, onClose }: ReplaySheetProps) {
  const dispatch = useAppDispatch();
  const choice = (paidBy: string | null) => ({
    selected: paidBy === replay.paidBy,
    onPress: () =>
      dispatch(editContent(replay.id, all => ({ ...all, paidBy }))),
  });
  return (
    <MenuSheet
      title="Who paid?"
      onClose={onClose}
      items={[
        ...replay.people.map(({ id, name }) => ({
          title: name,
          ...choice(id),
        })),
        {
          title: 'Several people, or nobody yet',
          detail: 'Each line can name its own payer',
          ...choice(null),
        },
      ]}
    />
  );
}

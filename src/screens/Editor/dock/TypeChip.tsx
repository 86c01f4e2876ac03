import { useState } from 'react';
import { Chip } from '../../../components/buttons/Chip';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { setType } from '../../../core/replay/lines';
import { useAppDispatch } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import type { LineOptionProps } from '../props';

const TYPES = {
  amount: {
    title: 'Amount',
    detail: 'Money: rounded as it is shown, added up and shared',
  },
  number: {
    title: 'Number',
    detail: 'A head count, a quantity or a rate: never rounded',
  },
};

export function TypeChip({ replay, line, index }: LineOptionProps) {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const current = line.type === 'number' ? 'number' : 'amount';
  const title = `Type of L${index + 1}`;
  return (
    <>
      <Chip
        opens
        label={TYPES[current].title}
        name={`${title}: ${TYPES[current].title}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={title}
          onClose={() => setOpen(false)}
          items={(['amount', 'number'] as const).map(type => ({
            ...TYPES[type],
            selected: type === current,
            onPress: () =>
              type !== line.type &&
              dispatch(
                editContent(replay.id, all => setType(all, line.id, type)),
              ),
          }))}
        />
      )}
    </>
  );
}

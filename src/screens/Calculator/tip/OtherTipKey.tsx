import { useState } from 'react';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { tipChanged } from '../../../store/calculator/formsSlice';
import { TIP_PRESETS } from './TipKey';

const OTHER_TIPS = [0, 5, 25, 30];

export function OtherTipKey() {
  const dispatch = useAppDispatch();
  const percent = useAppSelector(state => state.forms.tip.tipPercent);
  const [choosing, setChoosing] = useState(false);
  const selected = TIP_PRESETS.every(preset => preset !== percent);
  const label = selected ? `OTHER ${percent}%` : 'OTHER';
  return (
    <>
      <KeyCap
        look="choice"
        label={label}
        name={label}
        selected={selected}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MenuSheet
          title="Other tip"
          onClose={() => setChoosing(false)}
          items={OTHER_TIPS.map(tipPercent => ({
            title: tipPercent > 0 ? `${tipPercent}%` : 'No tip',
            selected: tipPercent === percent,
            onPress: () => dispatch(tipChanged({ tipPercent })),
          }))}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { MenuSheet } from '../../../components/Overlay';
import { Segments, type Segment } from '../../../components/Segments';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { tipChanged } from '../../../store/formsSlice';

const PRESETS = [10, 15, 18, 20];
const OTHERS = [5, 25, 30];

export function TipPresets() {
  const dispatch = useAppDispatch();
  const percent = useAppSelector(state => state.forms.tip.tipPercent);
  const [choosing, setChoosing] = useState(false);
  const isPreset = PRESETS.includes(percent);
  const choose = (tipPercent: number) => dispatch(tipChanged({ tipPercent }));
  const segments: Segment<number | 'other'>[] = [
    ...PRESETS.map(value => ({ value, label: `${value}%` })),
    { value: 'other', label: isPreset ? 'OTHER' : `OTHER ${percent}%` },
  ];
  return (
    <>
      <Segments
        name="Tip percentage"
        segments={segments}
        value={isPreset ? percent : 'other'}
        onChange={value =>
          typeof value === 'number' ? choose(value) : setChoosing(true)
        }
      />
      {choosing && (
        <MenuSheet
          title="Other tip"
          onClose={() => setChoosing(false)}
          items={OTHERS.map(value => ({
            title: `${value}%`,
            selected: value === percent,
            onPress: () => choose(value),
          }))}
        />
      )}
    </>
  );
}

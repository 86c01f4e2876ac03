import { Platform } from 'react-native';
import { Field } from '../../../components/fields/Field';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Panel } from '../../../components/layout/Panel';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import type { PriceComparison } from '../../../core/money/compare';
import { withUnitOfA, type CompareForm } from '../../../core/money/forms';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { compareChanged } from '../../../store/calculator/formsSlice';
import { ChoiceField } from '../components/ChoiceField';
import { measure, MEASURES, problemOf, SIDES, type Item } from './items';

/** Digits with the operators beside them, which a decimal pad lacks. */
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
} as const);

interface Props {
  side: (typeof SIDES)[number];
  form: CompareForm;
  comparison: PriceComparison | null;
}

export function ProductCard({ side, form, comparison }: Props) {
  const dispatch = useAppDispatch();
  const index = SIDES.indexOf(side);
  const item = form[side];
  const change = (patch: Partial<Item>) =>
    dispatch(compareChanged({ [side]: { ...item, ...patch } }));
  const isBetter = comparison?.kind === 'better' && comparison.better === index;
  const field = (name: 'price' | 'quantity', label: string) => (
    <Field
      label={label}
      aria-label={`${label} of product ${side}`}
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="Above 0"
      value={item[name]}
      hint={problemOf(item[name])}
      onChangeText={text => change({ [name]: text })}
    />
  );
  return (
    <Panel padded highlighted={isBetter} title={`Product ${side}`}>
      <FieldRow>
        {field('price', 'Price')}
        {field('quantity', 'Quantity')}
      </FieldRow>
      <ChoiceField
        label={`Unit of product ${side}`}
        value={measure(item.unit)}
        choices={MEASURES}
        onChoose={unit =>
          side === 'A'
            ? dispatch(compareChanged(withUnitOfA(form, unit)))
            : change({ unit })
        }
      />
      {comparison && 'costs' in comparison && (
        <SpaceBetween>
          <ThemedText variant="figure">
            {localize(comparison.costs[index] ?? '', numberStyle)}{' '}
            {comparison.unit === 'each'
              ? 'each'
              : `per ${measure(comparison.unit).symbol}`}
          </ThemedText>
          {isBetter && <Tag>Better deal</Tag>}
        </SpaceBetween>
      )}
    </Panel>
  );
}

import { Platform } from 'react-native';
import type { Choice } from '../../../components/fields/ChoiceList';
import { Field } from '../../../components/fields/Field';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Panel } from '../../../components/layout/Panel';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { SpaceBetween } from '../../../components/layout/SpaceBetween';
import { Notice } from '../../../components/messages/Notice';
import { Tag } from '../../../components/messages/Tag';
import { ThemedText } from '../../../components/text/ThemedText';
import { localize } from '../../../core/amount/style';
import { UNITS, type UnitId } from '../../../core/convert/units';
import { calculate } from '../../../core/formula/calculate';
import { readFormula } from '../../../core/formula/typed';
import {
  comparePrices,
  positiveOf,
  type PriceComparison,
} from '../../../core/money/compare';
import type { CompareForm } from '../../../core/money/forms';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { compareChanged } from '../../../store/calculator/formsSlice';
import { ChoiceField } from '../components/ChoiceField';

type Item = CompareForm['A'];

const SIDES = ['A', 'B'] as const;
const EACH: Choice<'each'> = { id: 'each', symbol: 'each', name: 'Pieces' };
const MEASURES: Choice<UnitId | 'each'>[] = [
  EACH,
  ...UNITS.filter(
    ({ category }) => category !== 'temperature' && category !== 'speed',
  ),
];

const measure = (id: string) =>
  MEASURES.find(choice => choice.id === id) ?? EACH;

/** Digits with the operators beside them, which a decimal pad lacks. */
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'phone-pad',
} as const);

const read = (text: string) => readFormula(text, numberStyle.decimal);

function problemOf(text: string): string | null {
  const formula = read(text);
  const result = calculate(formula);
  if (!result.ok) {
    return result.cause;
  }
  return formula && !positiveOf(formula) ? 'Enter a number above 0.' : null;
}

function readItem(item: Item) {
  const [price, quantity] = [read(item.price), read(item.quantity)];
  return positiveOf(price) && positiveOf(quantity)
    ? { ...item, price, quantity }
    : null;
}

function verdictOf(comparison: PriceComparison | null): string {
  switch (comparison?.kind) {
    case 'better':
      return `Save ${localize(comparison.saving, numberStyle)}% with product ${
        SIDES[comparison.better]
      }.`;
    case 'same':
      return 'Same price.';
    case 'unitsDiffer':
      return 'Units differ.';
    case 'outOfRange':
      return 'These numbers are too large or too small to compare.';
    default:
      return 'Enter a price and a quantity for both products.';
  }
}

export function CompareMode() {
  const dispatch = useAppDispatch();
  const form = useAppSelector(state => state.forms.compare);
  const [a, b] = [readItem(form.A), readItem(form.B)];
  const comparison = a && b && comparePrices(a, b);
  const verdict = verdictOf(comparison);
  useAnnouncement(comparison && verdict);

  return (
    <ScrollPage>
      <Notice icon="scale-balance" message={verdict} />
      {SIDES.map((side, index) => {
        const item = form[side];
        const change = (patch: Partial<Item>) =>
          dispatch(compareChanged({ [side]: { ...item, ...patch } }));
        const isBetter =
          comparison?.kind === 'better' && comparison.better === index;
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
          <Panel
            key={side}
            padded
            highlighted={isBetter}
            title={`Product ${side}`}
          >
            <FieldRow>
              {field('price', 'Price')}
              {field('quantity', 'Quantity')}
            </FieldRow>
            <ChoiceField
              label={`Unit of product ${side}`}
              value={measure(item.unit)}
              choices={MEASURES}
              onChoose={unit => change({ unit })}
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
      })}
    </ScrollPage>
  );
}

import { ChoiceList } from '../../../components/fields/ChoiceList';
import { Sheet } from '../../../components/overlays/Sheet';
import { CURRENCIES, currencyOf } from '../../../core/bill/currencies';
import { setCurrency } from '../../../core/bill/people';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { editContent } from '../../../store/editor/actions';
import { selectAllReplays } from '../../../store/editor/selectors';
import type { ReplaySheetProps } from '../props';

const COMMON = ['USD', 'EUR', 'GBP', 'JPY'];
const MOST_SUGGESTED = 5;

const CHOICES = [
  { id: '', symbol: 'No currency', name: 'Amounts with two decimals' },
  ...CURRENCIES.map(({ code, name, countries }) => ({
    id: code,
    symbol: code,
    name,
    keywords: countries.join(' '),
  })),
];

export function CurrencySheet({ replay, onClose }: ReplaySheetProps) {
  const dispatch = useAppDispatch();
  const used = useAppSelector(selectAllReplays).flatMap(
    ({ currency }) => currency?.code ?? [],
  );
  return (
    <Sheet flush tall title="Currency" onClose={onClose}>
      <ChoiceList
        value={{ id: replay.currency?.code ?? '' }}
        choices={CHOICES}
        recent={[...new Set([...used, ...COMMON])].slice(0, MOST_SUGGESTED)}
        recentTitle="Suggested"
        onChoose={code => {
          onClose();
          dispatch(
            editContent(replay.id, all => setCurrency(all, currencyOf(code))),
          );
        }}
      />
    </Sheet>
  );
}

import { View } from 'react-native';
import { IconButton } from '../../../components/Buttons';
import type { KeyRows } from '../../../components/keypad/KeyGrid';
import { Segments } from '../../../components/Segments';
import { currencyName } from '../../../core/convert/currency';
import { UNITS } from '../../../core/convert/units';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseSide, selectPair } from '../../../store/converter';
import { settingsChanged } from '../../../store/settingsSlice';
import { CalculatorKeys } from '../components/CalculatorKeys';
import { ChoiceField, type Choice } from '../components/ChoiceField';
import { ModeLayout } from '../components/ModeLayout';
import { FormulaDisplay } from '../display/FormulaDisplay';
import { useStyles } from '../styles/Convert.styles';
import { Converted } from './Converted';
import { RateInfo } from './RateInfo';

const KEYS: KeyRows = [
  ['7', '8', '9', '÷', 'backspace'],
  ['4', '5', '6', '×', 'clear'],
  ['1', '2', '3', '−', '%'],
  ['±', '0', '.', '+', '='],
];

const TABS = [
  { value: 'currency', label: 'Currency' },
  { value: 'unit', label: 'Unit' },
] as const;

const currency = (id: string): Choice => ({
  id,
  symbol: id,
  name: currencyName(id),
});

export function ConvertMode() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { converterTab, recentChoices } = useAppSelector(
    state => state.settings,
  );
  const pair = useAppSelector(selectPair);
  const rates = useAppSelector(state => state.rates.set?.rates);
  const inUnits = converterTab === 'unit';
  const choices: readonly Choice[] = inUnits
    ? UNITS
    : (rates ? Object.keys(rates) : [pair.from, pair.to]).sort().map(currency);
  const chosen = (id: string) =>
    choices.find(choice => choice.id === id) ?? currency(id);
  const picker = (side: 'from' | 'to', label: string) => (
    <ChoiceField
      label={label}
      value={chosen(pair[side])}
      choices={choices}
      recent={recentChoices}
      onChoose={id => dispatch(chooseSide(side, id))}
    />
  );
  return (
    <ModeLayout
      display={
        <FormulaDisplay
          lines={1}
          caption={chosen(pair.from).symbol}
          sub={<Converted symbol={chosen(pair.to).symbol} />}
        />
      }
      controls={
        <>
          <Segments
            name="Convert"
            segments={TABS}
            value={converterTab}
            onChange={tab => dispatch(settingsChanged({ converterTab: tab }))}
          />
          <View style={styles.pair}>
            {picker('from', 'From')}
            <IconButton
              icon="swap-horizontal"
              tone="accent"
              label="Swap"
              onPress={() => dispatch(chooseSide('from', pair.to))}
            />
            {picker('to', 'To')}
          </View>
          {!inUnits && <RateInfo {...pair} />}
        </>
      }
      keys={<CalculatorKeys grows rows={KEYS} />}
    />
  );
}

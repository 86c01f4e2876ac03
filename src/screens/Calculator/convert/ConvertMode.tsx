import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import type { Choice } from '../../../components/fields/ChoiceList';
import { currencyName } from '../../../core/convert/currency';
import { UNITS } from '../../../core/convert/units';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseSide } from '../../../store/converter/actions';
import { selectPair } from '../../../store/converter/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { useTheme } from '../../../theme/theme';
import { ChoiceField } from '../components/ChoiceField';
import { ModeLayout } from '../components/ModeLayout';
import { FormulaReadout } from '../display/FormulaReadout';
import { TermsButton } from '../display/TermsButton';
import { MainKeys } from '../keys/MainKeys';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Convert.styles';
import { Converted } from './Converted';
import { RateInfo } from './RateInfo';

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
  // Either way the pickers stay put when the note on the rates changes its size.
  const { textScale } = useTheme();
  const cramped = useLayout().foldedColumns !== null || textScale > 1;
  const rateInfo = !inUnits && <RateInfo {...pair} />;
  const picker = (side: 'from' | 'to', label: string) => (
    <ChoiceField
      label={label}
      brief={cramped}
      value={chosen(pair[side])}
      choices={choices}
      recent={recentChoices}
      onChoose={id => dispatch(chooseSide(side, id))}
    />
  );
  return (
    <ModeLayout
      caption={chosen(pair.from).symbol}
      readout={<FormulaReadout />}
      corner={<TermsButton />}
      subButton={<Converted symbol={chosen(pair.to).symbol} />}
      controls={
        <>
          {!cramped && rateInfo}
          <View style={cramped ? styles.oneRow : styles.twoRows}>
            <SegmentedControl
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
          </View>
          {cramped && <View style={styles.infoRoom}>{rateInfo}</View>}
        </>
      }
      keys={<MainKeys />}
    />
  );
}

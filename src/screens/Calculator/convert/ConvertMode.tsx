import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { SegmentedControl } from '../../../components/buttons/SegmentedControl';
import { Tag } from '../../../components/messages/Tag';
import type { Choice } from '../../../core/choices';
import { currencyChoice } from '../../../core/convert/currencyNames';
import { UNITS } from '../../../core/convert/units';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseSide } from '../../../store/converter/actions';
import { selectPair } from '../../../store/converter/selectors';
import { settingsChanged } from '../../../store/settings/slice';
import { useTheme } from '../../../theme/theme';
import { ChoiceField } from '../components/ChoiceField';
import { ModeLayout } from '../components/ModeLayout';
import { TermsButton } from '../display/TermsButton';
import { MainKeys } from '../keys/MainKeys';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Convert.styles';
import { ConvertedCaption } from './ConvertedCaption';
import { ConvertedReadout } from './ConvertedReadout';
import { RateInfo } from './RateInfo';
import { RateTag } from './RateTag';

const TABS = [
  { value: 'currency', label: 'Currency' },
  { value: 'unit', label: 'Unit' },
] as const;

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
    : (rates ? Object.keys(rates) : [pair.from, pair.to])
        .sort()
        .map(currencyChoice);
  const chosen = (id: string) =>
    choices.find(choice => choice.id === id) ?? currencyChoice(id);
  const { textScale } = useTheme();
  const cramped = useLayout().foldedColumns !== null || textScale > 1;
  const [from, to] = [chosen(pair.from).symbol, chosen(pair.to).symbol];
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
      status={inUnits ? <Tag>{`${from} → ${to}`}</Tag> : <RateTag />}
      readout={<ConvertedReadout symbol={to} />}
      corner={<TermsButton />}
      sub={<ConvertedCaption from={from} to={to} />}
      controls={
        <>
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
          {!inUnits && <RateInfo {...pair} />}
        </>
      }
      keys={<MainKeys />}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { Blank } from '../../../components/Blank';
import { Page } from '../../../components/Frame';
import { Panel } from '../../../components/Panel';
import { Txt } from '../../../components/Txt';
import { ECB_NOTICE } from '../../../core/convert/ecbNotice';
import { UNITS } from '../../../core/convert/units';

/** Only to describe the offer: the converter takes its list from the feed. */
const CURRENCIES =
  'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF IDR ILS INR ISK JPY KRW MXN MYR NOK NZD PHP PLN RON SEK SGD THB TRY USD ZAR'.split(
    ' ',
  );

const CATEGORIES = [...new Set(UNITS.map(unit => unit.category))];

export function ConverterOffer() {
  const navigation = useNavigation();
  return (
    <Page>
      <Blank
        icon="swap-horizontal-circle-outline"
        title="Convert as you type"
        advice="Currencies at the European Central Bank's rates, kept for when you are offline, and units from their exact definitions. One purchase, no subscription."
        action={{
          label: 'Unlock Converter',
          onPress: () => navigation.navigate('Store', { product: 'converter' }),
        }}
      />
      <Panel padded title={`${CURRENCIES.length} currencies`}>
        <Txt variant="small">{CURRENCIES.join(', ')}</Txt>
        <Txt variant="caption" tone="muted">
          {ECB_NOTICE}
        </Txt>
      </Panel>
      <Panel padded title={`${UNITS.length} units`}>
        {CATEGORIES.map(category => (
          <Txt key={category} variant="small">
            {UNITS.flatMap(unit =>
              unit.category === category ? unit.symbol : [],
            ).join(', ')}
          </Txt>
        ))}
      </Panel>
    </Page>
  );
}

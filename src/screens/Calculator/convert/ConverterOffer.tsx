import { useNavigation } from '@react-navigation/native';
import { Panel } from '../../../components/layout/Panel';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { EmptyMessage } from '../../../components/messages/EmptyMessage';
import { ThemedText } from '../../../components/text/ThemedText';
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
    <ScrollPage>
      <EmptyMessage
        icon="swap-horizontal-circle-outline"
        title="Convert as you type"
        advice="Currencies at the European Central Bank's rates, kept for when you are offline, and units from their exact definitions. One purchase, no subscription."
        action={{
          label: 'Unlock Converter',
          onPress: () => navigation.navigate('Store', { product: 'converter' }),
        }}
      />
      <Panel padded title={`${CURRENCIES.length} currencies`}>
        <ThemedText variant="small">{CURRENCIES.join(', ')}</ThemedText>
        <ThemedText variant="caption" tone="muted">
          {ECB_NOTICE}
        </ThemedText>
      </Panel>
      <Panel padded title={`${UNITS.length} units`}>
        {CATEGORIES.map(category => (
          <ThemedText key={category} variant="small">
            {UNITS.flatMap(unit =>
              unit.category === category ? unit.symbol : [],
            ).join(', ')}
          </ThemedText>
        ))}
      </Panel>
    </ScrollPage>
  );
}

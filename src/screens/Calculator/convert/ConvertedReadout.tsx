import { localize } from '../../../core/amount/style';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectConversion } from '../../../store/converter/selectors';
import { FormulaReadout } from '../display/FormulaReadout';

/** The amount as it is typed, over what it converts to, which is the large figure. */
export function ConvertedReadout({ symbol }: { symbol: string }) {
  const conversion = useAppSelector(selectConversion);
  const shown = conversion?.ok ? localize(conversion.text, numberStyle) : '';
  const words =
    conversion && (conversion.ok ? `${shown} ${symbol}` : conversion.cause);
  useAnnouncement(words);
  return <FormulaReadout figure={{ text: shown, words }} />;
}

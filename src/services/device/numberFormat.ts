import { getNumberFormatSettings } from 'react-native-localize';
import { deviceNumberStyle } from '../../core/amount/style';
import { withSeparators } from '../../core/amount/separators';

/** On iOS, Hermes's `Intl` knows the language, but not the region or a custom number format. */
export const systemNumberStyle = () =>
  withSeparators(deviceNumberStyle(), getNumberFormatSettings());

import { View } from 'react-native';
import { Digits } from '../../../components/lcd/Digits';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { Readout } from '../display/Readout';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';

export function BillReadout() {
  const styles = useStyles();
  const { tight } = useLayout();
  const bill = useAppSelector(state =>
    localize(state.forms.tip.bill, numberStyle),
  );
  return (
    <Readout words={`Bill ${bill}`}>
      <View style={tight && styles.besideCorner}>
        <Digits text={bill} />
      </View>
    </Readout>
  );
}

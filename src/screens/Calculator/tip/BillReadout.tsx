import { View } from 'react-native';
import { Digits } from '../../../components/lcd/Digits';
import { localize } from '../../../core/amount/style';
import { useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { selectHasBill } from '../../../store/calculator/selectors';
import { Readout } from '../display/Readout';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Display.styles';

export function BillReadout() {
  const styles = useStyles();
  const { tight } = useLayout();
  const bill = useAppSelector(state =>
    localize(state.forms.tip.bill, numberStyle),
  );
  const selected = useAppSelector(
    state => state.forms.billIsSelected && selectHasBill(state),
  );
  return (
    <Readout words={`Bill ${bill}${selected ? ', a digit replaces it' : ''}`}>
      <View
        style={[
          styles.bill,
          selected && styles.selectedBill,
          tight && styles.besideCorner,
        ]}
      >
        <Digits text={bill} />
      </View>
    </Readout>
  );
}

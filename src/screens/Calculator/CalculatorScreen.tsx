import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useTheme } from '../../theme/theme';
import { Tape } from '../Tape/components/Tape';
import { Calculator } from './components/Calculator';
import { widthOnTablet } from './layout';
import { useStyles } from './styles/Calculator.styles';

export function CalculatorScreen() {
  const styles = useStyles();
  const { tablet, viewport } = useTheme();
  const focused = useIsFocused();
  return (
    <ScreenFrame bare>
      <View role="heading" aria-level={1} aria-label="Calculator" />
      <View style={styles.panes}>
        <View style={tablet ? { width: widthOnTablet(viewport) } : styles.fill}>
          <Calculator />
        </View>
        {tablet && focused && (
          <View role="region" aria-label="Tape" style={styles.tapePane}>
            <Tape besideKeypad />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

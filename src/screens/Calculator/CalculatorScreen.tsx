import { View } from 'react-native';
import { Frame } from '../../components/Frame';
import { Segments, type Segment } from '../../components/Segments';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Mode } from '../../repositories/settings';
import { selectHasConverter } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { CompareMode } from './compare/CompareMode';
import { FormulaMode } from './components/FormulaMode';
import { ConverterOffer } from './convert/ConverterOffer';
import { ConvertMode } from './convert/ConvertMode';
import { useStyles } from './styles/Calculator.styles';
import { TipMode } from './tip/TipMode';

export function CalculatorScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.settings.mode);
  const hasConverter = useAppSelector(selectHasConverter);
  const modes: Segment<Mode>[] = [
    { value: 'basic', label: 'Basic' },
    { value: 'scientific', label: 'Sci', name: 'Scientific' },
    { value: 'tip', label: 'Tip' },
    { value: 'compare', label: 'Compare' },
    { value: 'convert', label: 'Convert', locked: !hasConverter },
  ];
  return (
    <Frame>
      <View role="heading" aria-level={1} aria-label="Calculator" />
      <View style={styles.modes}>
        <Segments
          name="Mode"
          segments={modes}
          value={mode}
          onChange={chosen => dispatch(settingsChanged({ mode: chosen }))}
        />
      </View>
      {(mode === 'basic' || mode === 'scientific') && (
        <FormulaMode scientific={mode === 'scientific'} />
      )}
      {mode === 'tip' && <TipMode />}
      {mode === 'compare' && <CompareMode />}
      {mode === 'convert' &&
        (hasConverter ? <ConvertMode /> : <ConverterOffer />)}
    </Frame>
  );
}

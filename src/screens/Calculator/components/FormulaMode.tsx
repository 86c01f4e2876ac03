import { View } from 'react-native';
import type { KeyRows } from '../../../components/keypad/KeyGrid';
import type { Key } from '../../../core/keypad/keys';
import { useAppSelector } from '../../../hooks/useStore';
import { useTheme } from '../../../theme/theme';
import { FormulaDisplay } from '../display/FormulaDisplay';
import { useStyles } from '../styles/Calculator.styles';
import { AngleKey, CalculatorKeys, MemoryKeys } from './CalculatorKeys';
import { ModeLayout } from './ModeLayout';

const BASIC: KeyRows = [
  ['clear', '(', ')', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['%', '0', '.', '='],
];

const memory = <MemoryKeys key="memory" />;
const angle = <AngleKey key="angle" />;

const TOOLS: KeyRows = [[memory], ['undo', 'left', 'right', '±', 'backspace']];
const LANDSCAPE_TOOLS: KeyRows = [[memory], ['left', 'right']];

/** Basic and Scientific. Landscape always has the scientific keys. */
export function FormulaMode({ scientific }: { scientific: boolean }) {
  const styles = useStyles();
  const { landscape, compact } = useTheme();
  const radians = useAppSelector(state => state.settings.radians);
  const trig: Key[] = radians
    ? ['sinr', 'cosr', 'tanr']
    : ['sin', 'cos', 'tan'];
  const logs: Key[] = ['ln', 'log', 'e^'];
  const powers: Key[] = ['√', '²', '^'];
  const others: KeyRows[number] = ['1/x', 'π', angle];
  const basicKeys = <CalculatorKeys grows rows={BASIC} />;

  if (landscape) {
    return (
      <ModeLayout
        display={<FormulaDisplay lines={3} />}
        controls={<CalculatorKeys grows look="tool" rows={LANDSCAPE_TOOLS} />}
        keys={
          <View style={styles.keyBlocks}>
            <View style={styles.threeColumns}>
              <CalculatorKeys
                grows
                look="function"
                rows={[['undo', '±', 'backspace'], trig, logs, powers, others]}
              />
            </View>
            <View style={styles.fourColumns}>{basicKeys}</View>
          </View>
        }
      />
    );
  }
  return (
    <ModeLayout
      display={
        <FormulaDisplay lines={3 - Number(scientific) - Number(compact)} />
      }
      controls={
        <>
          <CalculatorKeys look="tool" rows={TOOLS} />
          {scientific && (
            <CalculatorKeys
              look="function"
              rows={[
                [...trig, ...logs],
                [...powers, ...others],
              ]}
            />
          )}
        </>
      }
      keys={basicKeys}
    />
  );
}

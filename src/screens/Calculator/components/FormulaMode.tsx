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
const SHORT_TOOLS: KeyRows = [[memory, 'left', 'right']];

/** Function keys in a block to the left of the basic ones. */
function WideKeys({ rows }: { rows: KeyRows }) {
  const styles = useStyles();
  return (
    <View style={styles.keyBlocks}>
      <View
        style={rows[0]?.length === 3 ? styles.threeColumns : styles.twoColumns}
      >
        <CalculatorKeys grows look="function" rows={rows} />
      </View>
      <View style={styles.fourColumns}>
        <CalculatorKeys grows rows={BASIC} />
      </View>
    </View>
  );
}

/** Basic and Scientific. Landscape always has the scientific keys. */
export function FormulaMode({ scientific }: { scientific: boolean }) {
  const { landscape, compact } = useTheme();
  const radians = useAppSelector(state => state.settings.radians);
  const trig: Key[] = radians
    ? ['sinr', 'cosr', 'tanr']
    : ['sin', 'cos', 'tan'];
  const logs: Key[] = ['ln', 'log', 'e^'];
  const powers: Key[] = ['√', '²', '^'];
  const others: KeyRows[number] = ['1/x', 'π', angle];

  if (landscape) {
    return (
      <ModeLayout
        display={<FormulaDisplay lines={3} />}
        controls={
          <CalculatorKeys
            grows
            look="tool"
            rows={[[memory], ['left', 'right']]}
          />
        }
        keys={
          <WideKeys
            rows={[['undo', '±', 'backspace'], trig, logs, powers, others]}
          />
        }
      />
    );
  }
  if (scientific && compact) {
    return (
      <ModeLayout
        display={<FormulaDisplay lines={2} />}
        controls={
          <>
            <CalculatorKeys look="tool" rows={SHORT_TOOLS} />
            <CalculatorKeys look="function" rows={[[...trig, ...logs]]} />
          </>
        }
        keys={
          <WideKeys
            rows={[
              ['undo', 'backspace'],
              ['√', '²'],
              ['^', '1/x'],
              ['π', angle],
              ['±'],
            ]}
          />
        }
      />
    );
  }
  return (
    <ModeLayout
      display={<FormulaDisplay lines={scientific || compact ? 2 : 3} />}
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
      keys={<CalculatorKeys grows rows={BASIC} />}
    />
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { KeyCap } from '../../../components/keypad/KeyCap';
import type { KeyCell } from '../../../components/keypad/KeyGrid';
import { functionKeys } from '../../../core/formula/functions';
import { useAppSelector } from '../../../hooks/useStore';
import { useLayout } from '../layout';
import { useStyles } from '../styles/Calculator.styles';
import { AngleKey } from './AngleKey';
import { CalculatorKeys } from './CalculatorKeys';
import { MemoryKey } from './MemoryKey';

const MEMORY = (['nextMemory', 'M+', 'M−', 'MR'] as const).map(key => (
  <MemoryKey key={key} memoryKey={key} />
));
const EDITING: KeyCell[] = ['undo', 'left', 'right', '(', ')'];
const LOGS: KeyCell[] = [...functionKeys('logarithms'), 'e^'];
const POWERS: KeyCell[] = [...functionKeys('roots'), '²', '^'];
const ANGLE = <AngleKey key="angle" />;

const inRowsOf = (columns: number, keys: KeyCell[]) =>
  Array.from({ length: keys.length / columns }, (_, row) =>
    keys.slice(row * columns, (row + 1) * columns),
  );

/** Memories, editing and functions. Landscape always has the functions. */
export function ToolKeys({ scientific }: { scientific: boolean }) {
  const styles = useStyles();
  const { sideBySide, foldedColumns, toolHeight } = useLayout();
  const radians = useAppSelector(state => state.settings.radians);
  const [showsMore, setShowsMore] = useState(false);
  const trig = functionKeys(radians ? 'radians' : 'degrees');

  function rows(): KeyCell[][] {
    if (!scientific && !sideBySide) {
      return [MEMORY, EDITING];
    }
    if (foldedColumns) {
      const toggle = (
        <KeyCap
          key="more"
          look="choice"
          icon="dots-horizontal"
          label="More keys"
          name="More keys"
          selected={showsMore}
          onPress={() => setShowsMore(!showsMore)}
        />
      );
      const spacer = <View key="spacer" style={styles.fill} />;
      return inRowsOf(
        foldedColumns,
        showsMore
          ? [
              ...MEMORY,
              'left',
              'right',
              'undo',
              '1/x',
              'π',
              ANGLE,
              spacer,
              toggle,
            ]
          : [...trig, ...LOGS, '(', ')', ...POWERS, toggle],
      );
    }
    return sideBySide
      ? [MEMORY, EDITING, [...trig, ANGLE], [...LOGS, 'π'], [...POWERS, '1/x']]
      : [MEMORY, EDITING, [...trig, ...LOGS], [...POWERS, '1/x', 'π', ANGLE]];
  }

  return (
    <CalculatorKeys look="function" rows={rows()} rowHeight={toolHeight} />
  );
}

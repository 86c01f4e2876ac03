import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextToggle } from '../../../components/keypad/TextToggle';
import { isEqual } from '../../../core/equal';
import { presentLine } from '../../../core/results/present';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import {
  pressFormulaKey,
  toggleTextInput,
} from '../../../store/editor/actions';
import { selectDockLine } from '../../../store/editor/selectors';
import type { State } from '../../../store/state';
import { LinePeople } from '../people/LinePeople';
import { useStyles } from '../styles/Dock.styles';
import { FunctionKeys } from './FunctionKeys';
import { TypeChip } from './TypeChip';

function selectOptions(state: State) {
  const inDock = selectDockLine(state);
  if (!inDock) {
    return null;
  }
  const { replay, line, index } = inDock;
  const { id, people, paidBy } = replay;
  const { canBeShared, isSum } = presentLine(replay, index, numberStyle);
  return {
    replay: { id, people, paidBy },
    line: { ...line, formula: undefined },
    index,
    isShared: canBeShared && people.length > 0,
    isSum,
  };
}

/** Who the line in the dock is for and who paid it, its type, and other ways to write its formula. */
export function LineOptions() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const options = useAppSelector(selectOptions, isEqual);
  const asText = useAppSelector(state => state.editor.edited?.input === 'text');
  const [functionsFor, setFunctionsFor] = useState<string | null>(null);
  if (!options) {
    return null;
  }
  const { isShared, isSum, ...target } = options;
  const functions = functionsFor === target.line.id;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.options}
      contentContainerStyle={styles.rows}
    >
      {functions && !asText ? (
        <FunctionKeys onKey={key => dispatch(pressFormulaKey(key))} />
      ) : (
        isShared && <LinePeople {...target} isSum={isSum} />
      )}
      <View style={styles.tools}>
        <TypeChip {...target} />
        <View style={styles.spacer} />
        {!asText && (
          <IconButton
            icon={functions ? 'close' : 'function'}
            tone="accent"
            label={functions ? 'Hide functions' : 'Functions'}
            onPress={() => setFunctionsFor(functions ? null : target.line.id)}
          />
        )}
        <TextToggle
          asText={asText}
          onPress={() => dispatch(toggleTextInput())}
        />
      </View>
    </ScrollView>
  );
}

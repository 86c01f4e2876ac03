import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextToggle } from '../../../components/keypad/TextToggle';
import type { Replay } from '../../../core/library/replay';
import { presentLines } from '../../../core/replay/present';
import { numberStyle } from '../../../services/device/region';
import { LinePeople } from '../people/LinePeople';
import { useStyles } from '../styles/Dock.styles';
import { FunctionKeys } from './FunctionKeys';
import { TypeChip } from './TypeChip';
import { useEditedLine } from './useEditedLine';

/** Who the line in the dock is for and who paid it, its type, and other ways to write its formula. */
export function LineOptions({ replay }: { replay: Replay }) {
  const styles = useStyles();
  const { line, index, field } = useEditedLine(replay);
  const [functions, setFunctions] = useState(false);
  if (!line) {
    return null;
  }
  const target = { replay, line, index };
  const { canBeShared, isSum } = presentLines(replay, numberStyle)[index]!;
  const isShared = canBeShared && replay.people.length > 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.options}
      contentContainerStyle={styles.rows}
    >
      {functions && !field.asText ? (
        <FunctionKeys onKey={field.onInput} />
      ) : (
        isShared && <LinePeople {...target} isSum={isSum} />
      )}
      <View style={styles.tools}>
        <TypeChip {...target} />
        <View style={styles.spacer} />
        {!field.asText && (
          <IconButton
            icon={functions ? 'close' : 'function'}
            tone="accent"
            label={functions ? 'Hide functions' : 'Functions'}
            onPress={() => setFunctions(!functions)}
          />
        )}
        <TextToggle {...field} />
      </View>
    </ScrollView>
  );
}

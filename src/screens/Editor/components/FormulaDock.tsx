import { useCallback, useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Buttons';
import { BareInput } from '../../../components/Field';
import { FormulaWindow } from '../../../components/FormulaWindow';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { KeyGrid, type KeyRows } from '../../../components/keypad/KeyGrid';
import { Tag } from '../../../components/Notice';
import { MAX_FORMULA_LENGTH } from '../../../core/formula/limits';
import { entryOf } from '../../../core/keypad/entry';
import { keyFromHardware, type Key } from '../../../core/keypad/keys';
import { FORMULA_FULL } from '../../../core/keypad/preview';
import { fromTyped, toTyped } from '../../../core/keypad/typedFormula';
import type { Replay } from '../../../core/replay/model';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHardwareKeys } from '../../../hooks/useHardwareKeys';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/region';
import {
  pressFormulaKey,
  putLineDown,
  selectInHand,
  writeFormula,
} from '../../../store/editorActions';
import type { LineInHand } from '../../../store/editorSlice';
import { selectShownLines } from '../../../store/shownLines';
import { toasted } from '../../../store/uiSlice';
import { useStyles } from '../styles/Editor.styles';

function DoneKey() {
  const dispatch = useAppDispatch();
  return (
    <KeyCap
      look="equals"
      icon="check"
      label="Done"
      name="Done"
      feel="="
      onPress={() => dispatch(putLineDown())}
    />
  );
}

const KEYS: KeyRows = [
  ['7', '8', '9', '÷', '(', 'backspace'],
  ['4', '5', '6', '×', ')', 'clear'],
  ['1', '2', '3', '−', 'left', 'right'],
  ['%', '0', '.', '+', '±', <DoneKey key="done" />],
];

/** For what the keypad lacks: function names, and pasting. */
function FormulaInput({ formula, name }: { formula: string; name: string }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState({
    text: toTyped(formula, numberStyle),
    formula,
  });
  const change = (text: string) => {
    if (text.length > MAX_FORMULA_LENGTH && text.length > formula.length) {
      dispatch(toasted(FORMULA_FULL));
      return;
    }
    const read = fromTyped(text, numberStyle);
    setTyped({ text, formula: read });
    dispatch(writeFormula(entryOf(read), true));
  };
  return (
    <BareInput
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      aria-label={`Formula of ${name} as text`}
      value={
        typed.formula === formula ? typed.text : toTyped(formula, numberStyle)
      }
      onChangeText={change}
      onSubmitEditing={() => dispatch(putLineDown())}
    />
  );
}

function Dock({ replay, inHand }: { replay: Replay; inHand: LineInHand }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { entry, asText, lineId } = inHand;
  const index = replay.lines.findIndex(line => line.id === lineId);
  const name = `L${index + 1}`;
  const shown = useAppSelector(
    state => selectShownLines(state, replay.id)[index],
  );
  const onKey = useCallback(
    (key: Key) => dispatch(pressFormulaKey(key)),
    [dispatch],
  );
  useAnnouncement(
    shown?.result ? `${name} is ${shown.result}. ${shown.cause ?? ''}` : null,
  );

  useEffect(() => {
    if (!asText) {
      Keyboard.dismiss();
    }
  }, [asText]);

  useHardwareKeys(typed => {
    const key = typed === 'Escape' ? '=' : keyFromHardware(typed);
    if (key) {
      onKey(key);
    } else if (/^[a-z]$/i.test(typed)) {
      const { formula, caret, phase } = entry;
      const [before, after] =
        phase === 'finished'
          ? ['', '']
          : [formula.slice(0, caret), formula.slice(caret)];
      dispatch(writeFormula(entryOf(before + typed, after), true));
    }
  });

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={styles.dock}
      contentContainerStyle={styles.dockContent}
    >
      <View style={styles.dockHead}>
        <Tag>{name}</Tag>
        <View
          style={[
            styles.dockFormula,
            entry.phase === 'finished' && !asText && styles.selected,
          ]}
        >
          {asText ? (
            <FormulaInput key={lineId} formula={entry.formula} name={name} />
          ) : (
            <FormulaWindow
              testID="dock-formula"
              entry={entry}
              lines={1}
              textStyle={styles.dockText}
            />
          )}
        </View>
        <IconButton
          icon={asText ? 'dialpad' : 'keyboard-outline'}
          tone="accent"
          label={asText ? 'Use the keypad' : 'Type as text'}
          onPress={() =>
            dispatch(writeFormula(entryOf(entry.formula), !asText))
          }
        />
      </View>
      {!asText && <KeyGrid rows={KEYS} onKey={onKey} />}
    </ScrollView>
  );
}

/** The formula in hand and its keypad. It stays put while the lines scroll. */
export function FormulaDock({ replay }: { replay: Replay }) {
  const inHand = useAppSelector(selectInHand);
  return inHand && <Dock replay={replay} inHand={inHand} />;
}

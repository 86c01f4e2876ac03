import { useCallback, useMemo, type ReactNode } from 'react';
import { FormulaKeys } from '../../../components/keypad/FormulaKeys';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { PadFrame } from '../../../components/keypad/PadFrame';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import type { Input } from '../../../core/keypad/keys';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { editNextLine, pressFormulaKey } from '../../../store/editor/actions';
import { DOCK_TEXT_SCALE } from '../styles/Editor.styles';
import { LineFields } from './LineFields';

/** Edits one line. It stays put while the lines scroll. */
export function LineDock({
  above,
  options,
}: {
  above: ReactNode;
  options: ReactNode;
}) {
  const dispatch = useAppDispatch();
  const input = useAppSelector(state => state.editor.edited?.input);
  const keyboardShown = useKeyboardShown();
  const onInput = useCallback(
    (key: Input) => dispatch(pressFormulaKey(key)),
    [dispatch],
  );
  const next = useMemo(
    () => (
      <KeyCap
        key="next"
        look="equals"
        label="NEXT"
        name="NEXT"
        feel="="
        onPress={() => dispatch(editNextLine())}
      />
    ),
    [dispatch],
  );
  return (
    <PadFrame>
      <TextScaleLimit max={DOCK_TEXT_SCALE}>
        {above}
        <LineFields naming={input === 'label'} />
        {options}
      </TextScaleLimit>
      {input !== 'text' && !keyboardShown && (
        <FormulaKeys mainKey={next} onInput={onInput} />
      )}
    </PadFrame>
  );
}

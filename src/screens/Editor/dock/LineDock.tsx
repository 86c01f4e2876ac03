import { useMemo, type ReactNode } from 'react';
import { FormulaKeys } from '../../../components/keypad/FormulaKeys';
import { KeyCap } from '../../../components/keypad/KeyCap';
import { PadFrame } from '../../../components/keypad/PadFrame';
import { useFormulaKeyboard } from '../../../components/keypad/useFormulaKeyboard';
import { TextScaleLimit } from '../../../components/text/TextScaleLimit';
import type { Replay } from '../../../core/library/replay';
import { presentLines } from '../../../core/replay/present';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { useAppDispatch } from '../../../hooks/useStore';
import { numberStyle } from '../../../services/device/region';
import { editNextLine } from '../../../store/editor/actions';
import { DOCK_TEXT_SCALE } from '../styles/Editor.styles';
import { LineFields } from './LineFields';
import { useEditedLine } from './useEditedLine';

interface Props {
  replay: Replay;
  above: ReactNode;
  options: ReactNode;
}

/** Edits one line. It stays put while the lines scroll. */
export function LineDock({ replay, above, options }: Props) {
  const dispatch = useAppDispatch();
  const { line, index, field, input } = useEditedLine(replay);
  const keyboardShown = useKeyboardShown();
  const shown = presentLines(replay, numberStyle)[index];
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
  useFormulaKeyboard(field, input !== 'keypad');
  useAnnouncement(
    shown?.result
      ? `${field.name} is ${shown.result}. ${shown.cause ?? ''}`
      : null,
  );
  return (
    line && (
      <PadFrame>
        <TextScaleLimit max={DOCK_TEXT_SCALE}>
          {above}
          <LineFields
            key={line.id}
            replay={replay}
            line={line}
            index={index}
            field={field}
            naming={input === 'label'}
          />
          {options}
        </TextScaleLimit>
        {!field.asText && !keyboardShown && (
          <FormulaKeys mainKey={next} onInput={field.onInput} />
        )}
      </PadFrame>
    )
  );
}

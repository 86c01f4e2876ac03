import { useCallback } from 'react';
import { FormulaPad } from '../../../components/keypad/FormulaPad';
import type { Input } from '../../../core/keypad/keys';
import type { Replay } from '../../../core/replay/model';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  pressFormulaKey,
  selectInHand,
  writeFormula,
} from '../../../store/editorActions';
import { selectShownLines } from '../../../store/shownLines';

/** The formula being edited and its keypad. It stays put while the lines scroll. */
export function FormulaDock({ replay }: { replay: Replay }) {
  const dispatch = useAppDispatch();
  const inHand = useAppSelector(selectInHand);
  const index = replay.lines.findIndex(line => line.id === inHand?.lineId);
  const name = `L${index + 1}`;
  const shown = useAppSelector(
    state => selectShownLines(state, replay.id)[index],
  );
  const onInput = useCallback(
    (input: Input) => dispatch(pressFormulaKey(input)),
    [dispatch],
  );
  useAnnouncement(
    shown?.result ? `${name} is ${shown.result}. ${shown.cause ?? ''}` : null,
  );
  return (
    inHand && (
      <FormulaPad
        key={inHand.lineId}
        name={name}
        entry={inHand.entry}
        asText={inHand.asText}
        onInput={onInput}
        onRewrite={(entry, asText) => dispatch(writeFormula(entry, asText))}
      />
    )
  );
}

import { useCallback } from 'react';
import { FormulaPad } from '../../../components/keypad/FormulaPad';
import type { Input } from '../../../core/keypad/keys';
import type { Replay } from '../../../core/library/replay';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { pressFormulaKey, writeFormula } from '../../../store/editor/actions';
import {
  selectEditedLine,
  selectShownLines,
} from '../../../store/editor/selectors';

/** The formula being edited and its keypad. It stays put while the lines scroll. */
export function FormulaDock({ replay }: { replay: Replay }) {
  const dispatch = useAppDispatch();
  const edited = useAppSelector(selectEditedLine);
  const index = replay.lines.findIndex(line => line.id === edited?.lineId);
  const name = `L${index + 1}`;
  const shown = useAppSelector(
    state => selectShownLines(state, replay.id)?.[index],
  );
  const onInput = useCallback(
    (input: Input) => dispatch(pressFormulaKey(input)),
    [dispatch],
  );
  useAnnouncement(
    shown?.result ? `${name} is ${shown.result}. ${shown.cause ?? ''}` : null,
  );
  return (
    edited && (
      <FormulaPad
        key={edited.lineId}
        name={name}
        entry={edited.entry}
        asText={edited.asText}
        onInput={onInput}
        onRewrite={(entry, asText) => dispatch(writeFormula(entry, asText))}
      />
    )
  );
}

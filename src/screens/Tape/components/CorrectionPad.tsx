import { useCallback } from 'react';
import { FormulaPad } from '../../../components/keypad/FormulaPad';
import type { Input } from '../../../core/keypad/keys';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { pressCorrectionKey } from '../../../store/tape/actions';
import { correctionChanged } from '../../../store/tape/viewSlice';

/** Corrects an entry where it stands. The tape changes only at Done. */
export function CorrectionPad() {
  const dispatch = useAppDispatch();
  const correction = useAppSelector(state => state.tapeView.correction);
  const onInput = useCallback(
    (input: Input) => dispatch(pressCorrectionKey(input)),
    [dispatch],
  );
  return (
    correction && (
      <FormulaPad
        key={correction.id}
        name="the entry"
        entry={correction.entry}
        asText={correction.asText}
        onInput={onInput}
        onRewrite={(entry, asText) =>
          dispatch(correctionChanged({ ...correction, entry, asText }))
        }
        onCancel={() => dispatch(correctionChanged(null))}
      />
    )
  );
}

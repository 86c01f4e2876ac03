import { localize } from '../../core/amount/style';
import { calculate } from '../../core/formula/calculate';
import { finishedFormula } from '../../core/keypad/correction';
import { edit } from '../../core/keypad/edit';
import { entryToEdit } from '../../core/keypad/entry';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import type { TapeEntry } from '../../core/tape/tape';
import { numberStyle } from '../../services/device/region';
import type { Thunk } from '../state';
import { toastShown } from '../ui/slice';
import { entryCorrected } from './slice';
import { correctionChanged } from './viewSlice';

/** Whether no correction is left open. One without a result stays, and says why. */
const finishCorrection = (): Thunk<boolean> => (dispatch, getState) => {
  const { tape, tapeView } = getState();
  const { correction } = tapeView;
  const old = correction && tape[correction.id];
  if (old) {
    const expression = finishedFormula(correction.entry);
    const result = calculate(expression);
    if (!result.ok || !result.text) {
      dispatch(toastShown(result.ok ? 'Enter a formula' : result.cause));
      return false;
    }
    if (expression !== old.expression) {
      const corrected = { ...old, expression, result: result.text };
      const was = localize(old.result, numberStyle);
      dispatch(entryCorrected(corrected));
      dispatch(toastShown(`Corrected. It was ${was}`, entryCorrected(old)));
    }
  }
  dispatch(correctionChanged(null));
  return true;
};

export const startCorrection =
  ({ id, expression }: TapeEntry): Thunk =>
  (dispatch, getState) => {
    const isOpen = getState().tapeView.correction?.id === id;
    if (!isOpen && dispatch(finishCorrection())) {
      const entry = entryToEdit(expression);
      dispatch(correctionChanged({ id, entry, asText: false }));
    }
  };

export const pressCorrectionKey =
  (input: Input): Thunk =>
  (dispatch, getState) => {
    const { correction } = getState().tapeView;
    if (input === '=') {
      dispatch(finishCorrection());
    } else if (correction && input !== 'undo') {
      const entry = edit(correction.entry, input);
      dispatch(correctionChanged({ ...correction, entry }));
      if (entry.problem === 'full') {
        dispatch(toastShown(FORMULA_FULL));
      }
    }
  };

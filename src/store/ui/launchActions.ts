import type { QuickActionType } from '../../core/launch';
import { billSelected } from '../calculator/formsSlice';
import { keyPressed } from '../calculator/keypadSlice';
import { selectPreview } from '../calculator/selectors';
import { settingsChanged } from '../settings/slice';
import type { Thunk } from '../state';
import { calculationTaped } from '../tape/slice';
import { guideOfferAllowed } from './slice';

/** Sets the state that a quick action promises, and loses nothing on the way. */
export const prepareQuickAction =
  (action: QuickActionType): Thunk =>
  (dispatch, getState) => {
    dispatch(guideOfferAllowed(false));
    switch (action) {
      case 'new': {
        const { entry } = getState().keypad;
        const { formula, value } = selectPreview(getState());
        // Undo brings the formula back too, but keeps only ten steps over a restart.
        if (entry.formula && entry.phase !== 'finished' && value) {
          dispatch(calculationTaped({ expression: formula, result: value }));
        }
        dispatch(settingsChanged({ mode: 'basic' }));
        dispatch(keyPressed('clear'));
        break;
      }
      case 'split':
        dispatch(settingsChanged({ mode: 'tip' }));
        dispatch(billSelected());
        break;
      case 'converter':
        dispatch(settingsChanged({ mode: 'convert' }));
        break;
      case 'tape':
        break;
    }
  };

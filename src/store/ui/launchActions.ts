import type { QuickActionType } from '../../core/launch';
import { tipChanged } from '../calculator/formsSlice';
import { keyPressed } from '../calculator/keypadSlice';
import { settingsChanged } from '../settings/slice';
import type { Thunk } from '../state';
import { toastShown } from './slice';

/** Sets the state that a quick action promises. What it clears can be undone. */
export const prepareQuickAction =
  (action: QuickActionType): Thunk =>
  (dispatch, getState) => {
    const { bill } = getState().forms.tip;
    switch (action) {
      case 'new':
        dispatch(settingsChanged({ mode: 'basic' }));
        dispatch(keyPressed('clear'));
        break;
      case 'split':
        dispatch(settingsChanged({ mode: 'tip', guideDone: true }));
        if (bill !== '0') {
          dispatch(tipChanged({ bill: '0' }));
          dispatch(toastShown('New bill', tipChanged({ bill })));
        }
        break;
      case 'converter':
        dispatch(settingsChanged({ mode: 'convert' }));
        break;
      case 'tape':
        break;
    }
  };

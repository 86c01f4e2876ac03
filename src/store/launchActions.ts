import type { QuickActionType } from '../core/launch';
import { tipChanged } from './formsSlice';
import { keyPressed } from './keypadSlice';
import { settingsChanged } from './settingsSlice';
import type { Thunk } from './state';
import { toasted } from './uiSlice';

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
        dispatch(settingsChanged({ mode: 'tip' }));
        if (bill !== '0') {
          dispatch(tipChanged({ bill: '0' }));
          dispatch(toasted('New bill', tipChanged({ bill })));
        }
        break;
      case 'converter':
        dispatch(settingsChanged({ mode: 'convert' }));
        break;
      case 'tape':
        break;
    }
  };

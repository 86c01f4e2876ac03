import {
  combineReducers,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { editorSlice } from './editorSlice';
import { formsSlice } from './formsSlice';
import { keypadReducer } from './keypadSlice';
import { purchasesSlice } from './purchasesSlice';
import { ratesSlice } from './ratesSlice';
import { replaysSlice } from './replaysSlice';
import { settingsSlice } from './settingsSlice';
import { tapeSlice } from './tapeSlice';
import { tapeViewSlice } from './tapeViewSlice';
import { uiSlice } from './uiSlice';

export const slices = combineReducers({
  editor: editorSlice.reducer,
  forms: formsSlice.reducer,
  keypad: keypadReducer,
  purchases: purchasesSlice.reducer,
  rates: ratesSlice.reducer,
  replays: replaysSlice.reducer,
  settings: settingsSlice.reducer,
  tape: tapeSlice.reducer,
  tapeView: tapeViewSlice.reducer,
  ui: uiSlice.reducer,
});

export type State = ReturnType<typeof slices>;

interface Storage {
  /** Whether every change so far is on the device. */
  flush(): Promise<boolean>;
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  Storage,
  UnknownAction
>;

import {
  combineReducers,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Billing } from '../services/billing';
import { formsSlice } from './calculator/formsSlice';
import { keypadReducer } from './calculator/keypadSlice';
import { ratesSlice } from './converter/ratesSlice';
import { editorSlice } from './editor/slice';
import { purchasesSlice } from './purchases/slice';
import { replaysSlice } from './replays/slice';
import { settingsSlice } from './settings/slice';
import { tapeSlice } from './tape/slice';
import { tapeViewSlice } from './tape/viewSlice';
import { uiSlice } from './ui/slice';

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

interface Dependencies {
  billing: Billing;
  /** Whether every change so far is on the device. */
  flush(): Promise<boolean>;
}

export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  Dependencies,
  UnknownAction
>;

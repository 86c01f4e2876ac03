import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  emptyKeypad,
  press,
  type Keypad,
  type MemoryKey,
} from '../../core/keypad/keypad';
import type { Input } from '../../core/keypad/keys';

export const keyPressed = createAction<Input | MemoryKey>('keypad/keyPressed');

export const keypadReducer: Reducer<Keypad> = (state = emptyKeypad, action) =>
  keyPressed.match(action) ? press(state, action.payload) : state;

import { asOperand, parseAmount } from '../core/amount/parse';
import { localize, ungrouped } from '../core/amount/style';
import { calculate } from '../core/formula/calculate';
import { BILL_RULE, editBill, isBill } from '../core/keypad/bill';
import type { Input } from '../core/keypad/keys';
import { speak } from '../core/keypad/speech';
import { announce } from '../services/announce';
import { readClipboard, writeClipboard } from '../services/clipboard';
import { numberStyle } from '../services/region';
import { memoriesChanged, tipChanged } from './formsSlice';
import { keyPressed } from './keypadSlice';
import { selectHasConverter, selectPreview } from './selectors';
import { settingsChanged } from './settingsSlice';
import type { State, Thunk } from './state';
import { calculationTaped } from './tapeSlice';
import { toasted } from './uiSlice';

const inTipMode = (state: State) => state.settings.mode === 'tip';

/** The number on the display, or null while there is none. */
const shownValue = (state: State) =>
  inTipMode(state)
    ? state.forms.tip.bill.replace(/\.$/, '')
    : selectPreview(state).value;

export const pressKey =
  (input: Input): Thunk =>
  (dispatch, getState) => {
    const before = getState();
    if (inTipMode(before)) {
      dispatch(tipChanged({ bill: editBill(before.forms.tip.bill, input) }));
      return;
    }
    dispatch(keyPressed(input));
    if (input !== '=' || before.keypad.entry.phase === 'finished') {
      return;
    }
    const { formula, value, message } = selectPreview(getState());
    if (value !== null && getState().keypad.entry.phase === 'finished') {
      dispatch(calculationTaped(formula, value));
      announce(`Equals ${speak(value, numberStyle)}`);
    } else if (message) {
      announce(`Error. ${message}`);
    }
  };

/** Enters something from elsewhere, in a mode that shows formulas. */
export const sendToKeypad =
  (input: Input): Thunk =>
  (dispatch, getState) => {
    const { mode } = getState().settings;
    if (
      mode !== 'scientific' &&
      !(mode === 'convert' && selectHasConverter(getState()))
    ) {
      dispatch(settingsChanged({ mode: 'basic' }));
    }
    dispatch(keyPressed(input));
  };

export const copyAmount =
  (amount: string | null): Thunk<Promise<void>> =>
  async dispatch => {
    if (amount === null) {
      dispatch(toasted('Nothing to copy'));
      return;
    }
    const text = ungrouped(amount, numberStyle);
    const report = await writeClipboard(text).then(
      () => `Copied ${text}`,
      () => 'The clipboard refused the copy',
    );
    dispatch(toasted(report));
  };

export const copyDisplay = (): Thunk<Promise<void>> => (dispatch, getState) =>
  dispatch(copyAmount(shownValue(getState())));

export const pasteDisplay =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    const text = await readClipboard().catch(() => '');
    const amount = parseAmount(text, numberStyle.decimal);
    if (amount === null) {
      dispatch(toasted('Nothing to paste'));
    } else if (inTipMode(getState()) && !isBill(amount)) {
      dispatch(toasted(BILL_RULE));
    } else {
      dispatch(pressKey({ amount }));
      dispatch(toasted(`Pasted ${localize(amount, numberStyle)}`));
    }
  };

export const addToMemory =
  (operator: '+' | '−'): Thunk =>
  (dispatch, getState) => {
    const value = shownValue(getState());
    const { selected, values } = getState().forms.memories;
    if (value === null) {
      dispatch(toasted('No result to store'));
      return;
    }
    const sum = calculate(
      asOperand(values[selected] ?? '0') + operator + asOperand(value),
    );
    if (sum.ok) {
      dispatch(
        memoriesChanged({ values: { ...values, [selected]: sum.text } }),
      );
    }
    dispatch(
      toasted(
        sum.ok ? `${selected} = ${localize(sum.text, numberStyle)}` : sum.cause,
      ),
    );
  };

export const recallMemory = (): Thunk => (dispatch, getState) => {
  const { selected, values } = getState().forms.memories;
  const amount = values[selected];
  if (amount === undefined) {
    dispatch(toasted(`${selected} is empty`));
  } else {
    dispatch(pressKey({ amount }));
  }
};

export const clearMemory = (): Thunk => (dispatch, getState) => {
  const { selected, values } = getState().forms.memories;
  const rest = { ...values };
  delete rest[selected];
  dispatch(memoriesChanged({ values: rest }));
  dispatch(toasted(`${selected} cleared`, memoriesChanged({ values })));
};

import { parseAmount } from '../../core/amount/parse';
import { localize, ungrouped } from '../../core/amount/style';
import { speak } from '../../core/display/speech';
import { calculate } from '../../core/formula/calculate';
import {
  selectedMemory,
  type Keypad,
  type MemoryKey,
} from '../../core/keypad/keypad';
import type { Input } from '../../core/keypad/keys';
import { FORMULA_FULL } from '../../core/keypad/preview';
import { BILL_RULE, editBill, isBill } from '../../core/money/billInput';
import { announce } from '../../services/device/announce';
import { readClipboard, writeClipboard } from '../../services/device/clipboard';
import { numberStyle } from '../../services/device/region';
import {
  selectConversion,
  selectPrintedConversion,
} from '../converter/selectors';
import { selectHasConverter } from '../purchases/selectors';
import { settingsChanged } from '../settings/slice';
import type { State, Thunk } from '../state';
import { selectTape } from '../tape/selectors';
import { calculationTaped } from '../tape/slice';
import { toastShown } from '../ui/slice';
import { billTyped } from './formsSlice';
import { keyPressed } from './keypadSlice';
import { selectPreview } from './selectors';

const inTipMode = (state: State) => state.settings.mode === 'tip';

/** The number on the display, or null while there is none. */
function shownValue(state: State): string | null {
  if (inTipMode(state)) {
    return state.forms.tip.bill.replace(/\.$/, '');
  }
  if (state.settings.mode === 'convert') {
    const converted = selectConversion(state);
    return converted?.ok ? converted.text : null;
  }
  return selectPreview(state).value;
}

/** Presses a key of the formula keypad, and prints to the tape what it finishes. */
const pressAndPrint =
  (input: Input | MemoryKey): Thunk =>
  (dispatch, getState) => {
    const before = getState().keypad.entry;
    dispatch(keyPressed(input));
    const { phase, problem } = getState().keypad.entry;
    const { formula, value, cause } = selectPreview(getState());
    const finishes = input === '=' || input === 'M+' || input === 'M−';
    if (problem === 'full') {
      dispatch(toastShown(FORMULA_FULL));
    } else if (problem === 'failed' && finishes) {
      announce(`Error. ${cause}`);
    } else if (finishes && value) {
      const printed =
        input === '=' && selectPrintedConversion(getState(), formula);
      const [last] = selectTape(getState());
      // = on a finished amount prints it again only as another conversion.
      if (
        phase !== before.phase ||
        (printed &&
          printed.expression !== last?.expression &&
          phase === 'finished')
      ) {
        dispatch(
          calculationTaped(printed || { expression: formula, result: value }),
        );
        announce(
          `Equals ${speak(printed ? printed.result : value, numberStyle)}`,
        );
      }
    }
  };

export const pressKey =
  (input: Input): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    if (inTipMode(state)) {
      const bill = editBill(
        state.forms.tip.bill,
        input,
        state.forms.billIsSelected,
      );
      if (bill === null) {
        dispatch(toastShown(BILL_RULE));
      } else if (bill !== undefined) {
        dispatch(billTyped(bill));
      }
    } else {
      dispatch(pressAndPrint(input));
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
    dispatch(pressAndPrint(input));
  };

const copyAmount =
  (amount: string | null): Thunk<Promise<void>> =>
  async dispatch => {
    if (amount === null) {
      dispatch(toastShown('Nothing to copy'));
      return;
    }
    const text = ungrouped(amount, numberStyle);
    const report = await writeClipboard(text).then(
      () => `Copied ${text}`,
      () => 'The clipboard refused the copy',
    );
    dispatch(toastShown(report));
  };

export const copyDisplay = (): Thunk<Promise<void>> => (dispatch, getState) =>
  dispatch(copyAmount(shownValue(getState())));

export const pasteDisplay =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    const text = await readClipboard().catch(() => '');
    const amount = parseAmount(text, numberStyle.decimal);
    if (amount === null) {
      dispatch(toastShown('Nothing to paste'));
    } else if (inTipMode(getState()) && !isBill(amount)) {
      dispatch(toastShown(BILL_RULE));
    } else {
      dispatch(pressKey({ paste: amount }));
      dispatch(toastShown(`Pasted ${localize(amount, numberStyle)}`));
    }
  };

function describeMemory(keypad: Keypad): string {
  const { selected } = keypad.memories;
  const memory = calculate(selectedMemory(keypad) ?? '');
  return memory.ok && memory.text
    ? `${selected} = ${localize(memory.text, numberStyle)}`
    : `${selected} is empty`;
}

export const pressMemoryKey =
  (key: MemoryKey): Thunk =>
  (dispatch, getState) => {
    const before = getState().keypad;
    dispatch(pressAndPrint(key));
    const after = getState().keypad;
    const { selected } = after.memories;
    const changed = after.memories.values !== before.memories.values;
    if (key === 'MC' && changed) {
      dispatch(toastShown(`${selected} cleared`));
    } else if ((key === 'M+' || key === 'M−') && !changed) {
      dispatch(
        toastShown(
          after.entry.problem
            ? 'No result to store'
            : `${selected} cannot hold that sum`,
        ),
      );
    } else if (key !== 'MR' || !selectedMemory(after)) {
      dispatch(toastShown(describeMemory(after)));
    }
  };

import {
  createSlice,
  isAnyOf,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  billTyped,
  compareChanged,
  tipChanged,
} from '../calculator/formsSlice';
import { keyPressed } from '../calculator/keypadSlice';
import { lineEditChanged } from '../editor/slice';
import { contentEdited, redone, replayRenamed, undone } from '../replays/slice';

interface Toast {
  id: string;
  text: string;
  undo?: UnknownAction;
}

/** What follows the guide's opening offer: SEND, then sharing the Replay with this id. */
type GuideStep = 'send' | { share: string };

interface Ui {
  toast: Toast | null;
  guideStep: GuideStep | null;
  /** The guide waits until it is known what the app was opened for, and for the next launch if that was a quick action. */
  mayOfferGuide: boolean;
  /** Keys of records that storage has refused so far. */
  unwritten: string[];
  setAside: { total: number; unreported: number };
}

const initialState: Ui = {
  toast: null,
  guideStep: null,
  mayOfferGuide: false,
  unwritten: [],
  setAside: { total: 0, unreported: 0 },
};

const isTyping = isAnyOf(
  keyPressed,
  tipChanged,
  billTyped,
  compareChanged,
  contentEdited,
  replayRenamed,
  undone,
  redone,
  lineEditChanged,
);

export const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    toastShown: {
      prepare: (text: string, undo?: UnknownAction) => ({
        payload: { id: nanoid(), text, undo },
      }),
      reducer(ui, { payload }: PayloadAction<Toast>) {
        ui.toast = payload;
      },
    },
    toastEnded(ui, { payload: id }: PayloadAction<string>) {
      if (ui.toast?.id === id) {
        ui.toast = null;
      }
    },
    guideMoved(ui, { payload }: PayloadAction<GuideStep | null>) {
      ui.guideStep = payload;
    },
    /** A link or a quick action has arrived. Whatever is open closes. */
    launched(ui) {
      ui.guideStep = null;
    },
    guideOfferAllowed(ui, { payload }: PayloadAction<boolean>) {
      ui.mayOfferGuide = payload;
    },
    writesFailed(ui, { payload }: PayloadAction<string[]>) {
      ui.unwritten = payload;
    },
    setAsideChanged(ui, { payload }: PayloadAction<Partial<Ui['setAside']>>) {
      Object.assign(ui.setAside, payload);
    },
  },
  extraReducers: builder =>
    builder
      // It is out of date by then, and its Undo would take the typing with it.
      .addMatcher(isTyping, ui => {
        ui.toast = null;
      }),
});

export const {
  toastShown,
  toastEnded,
  guideMoved,
  launched,
  guideOfferAllowed,
  writesFailed,
  setAsideChanged,
} = uiSlice.actions;

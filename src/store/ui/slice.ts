import {
  createSlice,
  isAnyOf,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { tipChanged } from '../calculator/formsSlice';
import { keyPressed } from '../calculator/keypadSlice';
import { lineEditChanged } from '../editor/slice';
import { contentEdited, redone, replayRenamed, undone } from '../replays/slice';

interface Toast {
  id: string;
  text: string;
  undo?: UnknownAction;
}

/** What follows the guide's opening offer. */
type GuideStep = 'send' | 'share';

interface Ui {
  toast: Toast | null;
  guideStep: GuideStep | null;
  /** Whether whatever the app was opened for has been shown. */
  routed: boolean;
  /** Keys of records that storage has refused so far. */
  unwritten: string[];
  setAside: { total: number; unreported: number };
}

const initialState: Ui = {
  toast: null,
  guideStep: null,
  routed: false,
  unwritten: [],
  setAside: { total: 0, unreported: 0 },
};

const isTyping = isAnyOf(
  keyPressed,
  tipChanged,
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
    launchRouted(ui) {
      ui.routed = true;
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
  launchRouted,
  writesFailed,
  setAsideChanged,
} = uiSlice.actions;

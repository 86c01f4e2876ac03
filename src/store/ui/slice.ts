import {
  createSlice,
  isAnyOf,
  nanoid,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { tipChanged, unevenChanged } from '../calculator/formsSlice';
import { keyPressed } from '../calculator/keypadSlice';
import { lineTaken } from '../editor/slice';
import { contentEdited, travelled } from '../replays/slice';
import { settingsChanged } from '../settings/slice';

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
  /** How many dialogs, sheets and menus are open. */
  overlays: number;
  /** Counts quick actions and links. Whatever is open closes when it changes. */
  launches: number;
  /** Whether whatever the app was opened for has been shown. */
  routed: boolean;
  /** Keys of records that storage has refused so far. */
  unwritten: string[];
  setAside: { total: number; unreported: number };
}

const initialState: Ui = {
  toast: null,
  guideStep: null,
  overlays: 0,
  launches: 0,
  routed: false,
  unwritten: [],
  setAside: { total: 0, unreported: 0 },
};

const isTyping = (action: UnknownAction) =>
  isAnyOf(
    keyPressed,
    tipChanged,
    unevenChanged,
    contentEdited,
    travelled,
  )(action) ||
  (lineTaken.match(action) && action.payload !== null);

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
    overlaysChanged(ui, { payload }: PayloadAction<1 | -1>) {
      ui.overlays += payload;
    },
    launched(ui) {
      ui.launches += 1;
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
      .addCase(settingsChanged, (ui, { payload }) => {
        if (payload.mode) {
          ui.guideStep = null;
        }
      })
      // It is out of date by then, and its Undo would take the typing with it.
      .addMatcher(isTyping, ui => {
        ui.toast = null;
      }),
});

export const {
  toastShown,
  toastEnded,
  guideMoved,
  overlaysChanged,
  launched,
  launchRouted,
  writesFailed,
  setAsideChanged,
} = uiSlice.actions;

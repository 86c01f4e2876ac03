import {
  copyDisplay,
  pasteDisplay,
  pressMemoryKey,
} from '../../../store/calculator/actions';
import type { Thunk } from '../../../store/state';

/** The gestures, by name. */
export const DISPLAY_ACTIONS: {
  name: string;
  label: string;
  thunk(): Thunk;
}[] = [
  { name: 'copy', label: 'Copy result', thunk: copyDisplay },
  { name: 'paste', label: 'Paste', thunk: pasteDisplay },
  { name: 'forget', label: 'Clear memory', thunk: () => pressMemoryKey('MC') },
];

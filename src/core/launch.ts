/** `icon` names an image set on iOS and a drawable on Android. */
export const QUICK_ACTIONS = [
  { type: 'new', title: 'New calculation', icon: 'shortcut_new' },
  { type: 'split', title: 'Split bill', icon: 'shortcut_split' },
  { type: 'converter', title: 'Converter', icon: 'shortcut_converter' },
  { type: 'tape', title: 'Tape', icon: 'shortcut_tape' },
] as const;

export type QuickActionType = (typeof QUICK_ACTIONS)[number]['type'];

/** What the app was opened for. */
export type LaunchIntent =
  | { kind: 'action'; action: QuickActionType }
  | { kind: 'link'; url: string };

/** Null for anything else, such as a shortcut pinned by another release. */
export function actionIntent(type: unknown): LaunchIntent | null {
  const known = QUICK_ACTIONS.find(action => action.type === type);
  return known ? { kind: 'action', action: known.type } : null;
}

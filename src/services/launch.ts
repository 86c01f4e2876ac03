import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { popInitialAction, setShortcutItems } from 'react-native-quick-actions';
import { actionIntent, QUICK_ACTIONS, type LaunchIntent } from '../core/launch';

type Listener = (intent: LaunchIntent) => void;
type Shortcut = { type?: unknown } | null | undefined;

/** The app's own module, on Android only. */
const activityIntent: { clear(): void } | null | undefined =
  NativeModules.ActivityIntent;

/** The app's own module, on iOS only. It holds links until it is started. */
const linkRelay: { start(): void } | null | undefined = NativeModules.LinkRelay;

const listeners = new Set<Listener>();
/** The newest warm intent that came while nothing was listening. */
let unheard: LaunchIntent | null = null;
/** Goes up whenever the launch is answered, or overtaken by a warm intent. */
let timesSpent = 0;

/**
 * Both platforms repeat their launch intent for as long as they are asked.
 * On iOS this JavaScript sees one launch, so remembering it is enough. On
 * Android it outlives Activities, each with an intent of its own that may
 * equal the last, so the Activity has to forget it.
 */
function spendLaunch(): void {
  timesSpent += 1;
  activityIntent?.clear();
}

const launchMayBeFresh = () => Boolean(activityIntent) || timesSpent === 0;

const linkIntent = (url: string | null | undefined): LaunchIntent | null =>
  url ? { kind: 'link', url } : null;

const shortcutIntent = (shortcut: Shortcut) => actionIntent(shortcut?.type);

async function orNull<T>(read: () => Promise<T>): Promise<T | null> {
  try {
    return await read();
  } catch {
    return null;
  }
}

async function readLaunch(): Promise<LaunchIntent | null> {
  // The link goes first: on Android only that call waits for an Activity.
  const url = await orNull(() => Linking.getInitialURL());
  return linkIntent(url) ?? shortcutIntent(await orNull(popInitialAction));
}

function takeUnheard(): LaunchIntent | null {
  const intent = unheard;
  unheard = null;
  return intent;
}

function receive(intent: LaunchIntent | null): void {
  if (intent) {
    spendLaunch();
    unheard = listeners.size === 0 ? intent : null;
    [...listeners].forEach(listener => listener(intent));
  }
}

// Native code does not queue these, so listening starts before storage opens.
Linking.addEventListener('url', ({ url }) => receive(linkIntent(url)));
DeviceEventEmitter.addListener('quickActionShortcut', (shortcut: Shortcut) =>
  receive(shortcutIntent(shortcut)),
);
linkRelay?.start();

/**
 * What this launch was for, once. Ask whenever the root component mounts: on
 * Android a new Activity mounts it again in the same JavaScript.
 */
export async function initialIntent(): Promise<LaunchIntent | null> {
  const spentBefore = timesSpent;
  const intent = launchMayBeFresh() ? await readLaunch() : null;
  if (intent && timesSpent === spentBefore) {
    spendLaunch();
    unheard = null;
    return intent;
  }
  return takeUnheard();
}

/** Quick actions and links that reach the running app. */
export function onIntent(listener: Listener): () => void {
  listeners.add(listener);
  const missed = takeUnheard();
  if (missed) {
    listener(missed);
  }
  return () => {
    listeners.delete(listener);
  };
}

/** Call with the root mounted: Android ignores this without an Activity. */
export function registerQuickActions(): void {
  // Android reads `userInfo.url` from every item, though nothing uses it.
  setShortcutItems(
    QUICK_ACTIONS.map(action => ({ ...action, userInfo: { url: '' } })),
  );
}

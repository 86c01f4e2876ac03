import { actionIntent, type LaunchIntent } from '../core/launch';

/** Reads `?action=` or a link's `#fragment`, and takes it off the address. */
function takeIntent(): LaunchIntent | null {
  const address = new URL(location.href);
  const intent: LaunchIntent | null = address.hash
    ? { kind: 'link', url: `/r/${address.hash}` }
    : actionIntent(address.searchParams.get('action'));
  address.hash = '';
  address.searchParams.delete('action');
  history.replaceState(history.state, '', address);
  return intent;
}

export const initialIntent = async () => takeIntent();

export function onIntent(listener: (intent: LaunchIntent) => void): () => void {
  const check = () => {
    const intent = takeIntent();
    if (intent) {
      listener(intent);
    }
  };
  window.addEventListener('popstate', check);
  return () => window.removeEventListener('popstate', check);
}

/** A browser has no home-screen icon to hang them on. */
export function registerQuickActions(): void {}

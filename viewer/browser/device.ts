import { deviceNumberStyle } from '../../src/core/amount/style';
import { APP_LINK_BASE } from '../../src/core/link/address';

export const numberStyle = deviceNumberStyle();

const VIEWER_ADDRESS = /^(https?:.*\/)r(?:\/|\/index\.html)?$/;

/** The site that serves this page. A file on disk has none, so the app stands in. */
export const linkBase =
  VIEWER_ADDRESS.exec(location.origin + location.pathname)?.[1] ??
  APP_LINK_BASE;

export async function share(
  text: string,
): Promise<'shared' | 'cancelled' | 'unavailable'> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    // The second is a tap while the share sheet is already open.
    return ['AbortError', 'InvalidStateError'].includes((error as Error).name)
      ? 'cancelled'
      : 'unavailable';
  }
}

export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}

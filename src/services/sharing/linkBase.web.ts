import { site } from '../../../release.json';
import { APP_LINK_BASE } from '../../core/link/address';

const ownFolder = location.protocol.startsWith('http')
  ? new URL('.', location.href).href
  : APP_LINK_BASE;

/** With no site set, links point at the viewer that is served beside the app. */
export const linkBase: string = site ? `https://${site}/` : ownFolder;

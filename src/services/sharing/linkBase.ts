import { site } from '../../../release.json';
import { APP_LINK_BASE } from '../../core/link/address';

/** Where shared links point. With no site set, only the app opens them. */
export const linkBase: string = site ? `https://${site}/` : APP_LINK_BASE;

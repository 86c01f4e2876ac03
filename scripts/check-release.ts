/** Fails, saying what to set, until release.json is complete. */
import { demand, emptySettings, readSettings } from './release/settings';

const settings = readSettings();
const empty = emptySettings(settings);
if (empty.length > 0) {
  demand(empty);
}
console.log(`${settings.appId} shares links to https://${settings.site}/r/`);

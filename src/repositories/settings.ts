import * as v from 'valibot';
import { THEME_IDS } from '../core/products';
import { defineRepository } from './repository';

const pair = v.object({ from: v.string(), to: v.string() });

const settings = v.object({
  mode: v.picklist(['basic', 'scientific', 'tip', 'compare', 'convert']),
  themeId: v.picklist(THEME_IDS),
  guideDone: v.boolean(),
  haptics: v.boolean(),
  radians: v.boolean(),
  /** Whether the user has been told that anyone with a link can read it. */
  linkNoticeSeen: v.boolean(),
  converterTab: v.picklist(['currency', 'unit']),
  lastConversion: v.object({ currency: pair, unit: pair }),
  /** Currency codes and unit ids, latest first. */
  recentChoices: v.array(v.string()),
});

export type Settings = v.InferOutput<typeof settings>;
export type Mode = Settings['mode'];

export const settingsRepository = defineRepository('settings', settings);

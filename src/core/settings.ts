import * as v from 'valibot';
import { INCLUDED_THEME, THEME_IDS } from './products';

const pair = v.object({ from: v.string(), to: v.string() });

export const settingsSchema = v.object({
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

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Mode = Settings['mode'];

export const firstSettings: Settings = {
  mode: 'tip',
  themeId: INCLUDED_THEME,
  guideDone: false,
  haptics: true,
  radians: false,
  linkNoticeSeen: false,
  converterTab: 'currency',
  lastConversion: {
    currency: { from: 'EUR', to: 'USD' },
    unit: { from: 'km', to: 'mi' },
  },
  recentChoices: [],
};

/** For someone whose settings exist but cannot be read. */
export const returningSettings: Settings = {
  ...firstSettings,
  mode: 'basic',
  guideDone: true,
};

import {
  returningSettings,
  settingsSchema,
  type Settings,
} from '../core/settings';
import { defineRepository, type Repository } from './repository';

export const settingsRepository: Repository<Settings> = {
  ...defineRepository('settings', settingsSchema),
  recover: (recovered, since) => ({
    ...recovered,
    ...Object.fromEntries(
      Object.entries(since).filter(
        ([name, value]) =>
          JSON.stringify(value) !==
          JSON.stringify(returningSettings[name as keyof Settings]),
      ),
    ),
  }),
};

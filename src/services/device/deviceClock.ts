import { getCalendars } from 'expo-localization';

import type { Clock } from '../services';

export const deviceClock: Clock = {
  getCurrentTime: () => new Date(),
  // `timeZone` is typed as nullable, but iOS and Android always set it.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

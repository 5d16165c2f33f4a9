import { getCalendars } from 'expo-localization';

import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

describe('deviceClock', () => {
  it('returns the system time', () => {
    jest.useFakeTimers({ now: new Date('2027-01-09T08:30:00Z') });

    expect(deviceClock.getCurrentTime().toISOString()).toBe('2027-01-09T08:30:00.000Z');
  });

  it('follows a change of the system time zone', () => {
    jest
      .mocked(getCalendars)
      .mockReturnValueOnce([{ timeZone: 'Europe/Paris' }])
      .mockReturnValueOnce([{ timeZone: 'America/Toronto' }]);

    expect(deviceClock.getTimeZone()).toBe('Europe/Paris');
    expect(deviceClock.getTimeZone()).toBe('America/Toronto');
  });
});

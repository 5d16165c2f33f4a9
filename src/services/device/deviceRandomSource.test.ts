import { getRandomValues, randomUUID } from 'expo-crypto';

import { deviceRandomSource } from './deviceRandomSource';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));

describe('deviceRandomSource', () => {
  it.each([
    [[0x00, 0x00, 0x00, 0x00], 0],
    [[0x01, 0x02, 0x03, 0x04], 0x01020304],
    [[0xff, 0xff, 0xff, 0xff], 4_294_967_295],
  ])('reads the native bytes %j as the unsigned integer %d', (bytes, expectedValue) => {
    jest.mocked(getRandomValues).mockImplementation((array) => {
      array.set(bytes);
      return array;
    });

    expect(deviceRandomSource.getRandomUint32()).toBe(expectedValue);
  });

  it('returns the native UUID', () => {
    jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

    expect(deviceRandomSource.createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
  });
});

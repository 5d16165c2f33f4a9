import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './deviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('openDeviceDatabase', () => {
  it('opens kylver.db in the default directory', async () => {
    await openDeviceDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith('kylver.db');
  });
});

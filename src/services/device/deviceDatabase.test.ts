import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceDatabase } from './deviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('openDeviceDatabase', () => {
  it('opens kylver.db in the default directory, on a connection of its own', async () => {
    await openDeviceDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith('kylver.db', { useNewConnection: true });
  });
});

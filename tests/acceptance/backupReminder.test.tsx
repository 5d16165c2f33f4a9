import { screen } from '@testing-library/react-native';

import { updateAppState } from '@/db/appStateRepository';
import { launchApp, pressButton } from '@tests/support/testApp';
import { insertReadings } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const REMINDER_TITLE = 'Time for a backup?';

/** Opens Today on 2027-01-09, with `readingCount` readings of that day. */
async function launchToday({ readingCount = 5, lastExportedAt = null } = {}) {
  const device = await createTestDevice();
  await updateAppState(device.executor, 'installation', { lastExportedAt });
  await insertReadings(device.executor, readingCount);
  await launchApp(device);
  return device;
}

describe('the backup reminder on Today', () => {
  it('shows at five readings when there was no export', async () => {
    await launchToday({ readingCount: 5 });

    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  it('is absent at four readings', async () => {
    await launchToday({ readingCount: 4 });

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('names an export that is over 30 days old', async () => {
    await launchToday({ lastExportedAt: '2026-12-09T08:00:00.000Z' });

    expect(screen.getByText(/since your last export, on December 9, 2026\.$/)).toBeOnTheScreen();
  });

  it('is absent within 30 days of an export', async () => {
    await launchToday({ lastExportedAt: '2026-12-11T08:00:00.000Z' });

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('disappears after the export that it leads to', async () => {
    await launchToday();

    await pressButton('Back up');
    await pressButton(/^Save to a folder/);
    await pressButton('Back');

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const device = await launchToday();
    await pressButton('Not now');

    await launchApp(device);

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  it('returns 31 days after a dismissal', async () => {
    const device = await launchToday();
    await pressButton('Not now');

    device.clock.time = '2027-02-09T08:41:00Z';
    await launchApp(device);

    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });
});

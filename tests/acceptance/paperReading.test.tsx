import { screen } from '@testing-library/react-native';

import { findReading } from '@/db/readingRepository';
import { enterText, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { insertReading } from '@tests/support/testDatabase';
import { createTestDevice } from '@tests/support/testDevice';

const STONE = { positionIndex: 0, runeId: 'fehu', reversed: false, note: 'From the blue notebook' };

let device;

async function openEditScreen(mode) {
  device = await createTestDevice();
  await insertReading(device.executor, {
    id: 'reading',
    mode,
    spreadId: 'single',
    stones: [STONE],
  });
  await launchApp(device, '/readings/reading');
  await pressButton('Edit reading');
}

describe('a physical reading', () => {
  beforeEach(() => openEditScreen('physical'));

  it('can be given an earlier date', async () => {
    await enterText('Cast on', '2022-03-04');
    await pressButton('Done');

    expect(screen.getByText('Friday, March 4, 2022')).toBeOnTheScreen();
  });

  it('cannot be given a future date', () => {
    expect(screen.getByLabelText('Cast on')).toHaveProp('maximumDate', '2027-01-09');
  });

  describe('with a corrected stone', () => {
    beforeEach(async () => {
      await pressButton(/^Correct the stones/);
      await pressControl('radio', 'Ansuz');
    });

    it('keeps the note of that stone', async () => {
      await pressButton('Save the stones');

      expect((await findReading(device.executor, 'reading')).stones).toEqual([
        { ...STONE, runeId: 'ansuz' },
      ]);
    });

    it('goes back after saving', async () => {
      await pressButton('Save the stones');

      expect(screen.getByRole('button', { name: 'Correct the stones, Ansuz' })).toBeOnTheScreen();
    });

    it('is unchanged when the user confirms leaving', async () => {
      await pressButton('Back');
      await pressButton('Leave');

      expect(screen.getByRole('button', { name: 'Correct the stones, Fehu' })).toBeOnTheScreen();
    });
  });
});

describe('a digital reading', () => {
  beforeEach(() => openEditScreen('digital'));

  it('has no date field', () => {
    expect(screen.queryByLabelText('Cast on')).toBeNull();
  });

  it('cannot be corrected through a link', async () => {
    await launchApp(device, '/readings/reading/stones');

    expect(screen.getByRole('heading', { name: 'This page is not here' })).toBeOnTheScreen();
  });
});

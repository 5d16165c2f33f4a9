import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getInterpretation } from '@/content/interpretationCatalog';
import { findDraft } from '@/db/draftRepository';
import { getDigitalDrawCount } from '@/db/drawCounterRepository';
import { drawStones } from '@tests/support/castFlow';
import { advanceTime, enterText, launchApp, pressButton, selectTab } from '@tests/support/testApp';
import { createTestDevice, setRandomSample } from '@tests/support/testDevice';

let device;

async function listStoredRuneIds() {
  const draft = await findDraft(device.executor);
  return draft.stones.map(({ runeId }) => runeId);
}

// With every sample 0, each draw takes the first remaining rune, upright.
beforeEach(async () => {
  device = await createTestDevice();
  setRandomSample(device, 0);
  await launchApp(device, '/cast');
  await pressButton(/^Three stones/);
  await enterText('Your question', 'What now?');
  await pressButton('Continue');
  await pressButton(/^Digital draw/);
});

describe('a digital cast', () => {
  it('draws without replacement', async () => {
    await drawStones('first', 'second', 'third');

    expect(await listStoredRuneIds()).toEqual(['fehu', 'uruz', 'thurisaz']);
  });

  it('draws when the face-down stone is tapped', async () => {
    await pressButton('Position 1, Situation, no stone yet');

    expect(await listStoredRuneIds()).toEqual(['fehu']);
  });

  it('announces a drawn stone', async () => {
    await drawStones('first');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Position 1, Situation, Fehu',
    );
  });

  it('shows the interpretation written for the rune in its position', async () => {
    await drawStones('first', 'second', 'third');

    await pressButton('Read the stones');

    const { text } = getInterpretation({ runeId: 'uruz', reversed: false }, 'challenge');
    expect(screen.getByText(text.en)).toBeOnTheScreen();
  });

  it('is in the journal after it is saved', async () => {
    await drawStones('first', 'second', 'third');
    await pressButton('Read the stones');

    await pressButton('Save to journal');
    await pressButton('Back');
    await selectTab('Journal');

    expect(screen.getByRole('button', { name: /^What now\?/ })).toBeOnTheScreen();
  });

  it('resumes after a restart with its spread, question and stones', async () => {
    await drawStones('first');
    await launchApp(device);

    await pressButton('Resume, Unfinished cast, Three stones · 1 of 3 drawn');

    expect(screen.getByRole('heading', { name: 'Three stones' })).toBeOnTheScreen();
    expect(screen.getByText('What now?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Position 1, Situation, Fehu')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('draws one stone when the second tap precedes the write', async () => {
    const drawButton = screen.getByRole('button', { name: 'Draw the first stone' });

    fireEvent.press(drawButton);
    fireEvent.press(drawButton);
    await advanceTime();

    expect(await listStoredRuneIds()).toEqual(['fehu']);
  });

  it('draws one stone when the second tap follows the write', async () => {
    await pressButton(/^Draw the/);
    await advanceTime(200);

    await pressButton(/^Draw the/);

    expect(await listStoredRuneIds()).toEqual(['fehu']);
  });
});

describe('the draw counter', () => {
  it('is unchanged before the last stone', async () => {
    await drawStones('first', 'second');

    expect(await getDigitalDrawCount(device.executor, '2027-01-09')).toBe(0);
  });

  it('shows on Today after the last stone', async () => {
    await drawStones('first', 'second', 'third');

    await pressButton('Close');
    await selectTab('Today');

    expect(screen.getByText('Draws: 2 of 3 left today')).toBeOnTheScreen();
  });

  it('is charged to the day of the last stone', async () => {
    await drawStones('first', 'second');

    device.clock.time = '2027-01-10T00:01:00+01:00';
    await drawStones('third');

    expect(await getDigitalDrawCount(device.executor, '2027-01-10')).toBe(1);
  });

  it('is checked again before the first stone', async () => {
    await device.executor.runAsync('INSERT INTO draw_counters VALUES (?, 3)', ['2027-01-09']);

    await drawStones('first');

    expect(screen.getByRole('heading', { name: 'No digital draws left today' })).toBeOnTheScreen();
  });
});

describe('a stone whose write fails', () => {
  beforeEach(async () => {
    device.switches.add('writeFailure');
    await drawStones('first');
    device.switches.delete('writeFailure');
    setRandomSample(device, 10);
  });

  it('shows an error', () => {
    expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
  });

  it('stays face down', () => {
    expect(screen.getByLabelText('Position 1, Situation, no stone yet')).toBeOnTheScreen();
  });

  it('cannot be retried from the choice of mode', async () => {
    await pressButton('Cast another way');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('is stored by Retry, not redrawn', async () => {
    await pressButton('Retry');

    expect(await listStoredRuneIds()).toEqual(['fehu']);
  });

  it('is not redrawn after leaving and resuming the cast', async () => {
    await pressButton('Close');
    await pressButton(/^Resume/);
    await pressButton('Continue');
    await pressButton(/^Digital draw/);

    await drawStones('first');

    expect(await listStoredRuneIds()).toEqual(['fehu']);
  });
});
